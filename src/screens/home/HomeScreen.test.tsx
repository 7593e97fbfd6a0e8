import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardAvoidingView, Linking, Platform, TextInput } from "react-native";
import { goOffline, location, relay } from "../../../testing/device";
import { button, expectNoText, expectText, fill, launch, pick, tap, type, wait } from "../../../testing/phoneRider";
import { FIXED_PLACES } from "../../../testing/standIn";

const { kochi, rome, london } = FIXED_PLACES;

/** Holds a mock's next reply until the returned function is given it. */
function hold(mock) {
  let release;
  mock.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  return (reply) => {
    release(reply);
    return wait();
  };
}

beforeEach(launch);

test("the same place at both ends is blocked", () => {
  fill({ destination: kochi });
  expectText(/are the same place/);
  expect(button("Analyse")).toBeDisabled();
});

describe("Use my location", () => {
  test("sets the origin, named by the relay", async () => {
    await tap("Use my location");
    expect(button("From, Kochi")).toBeOnTheScreen();
  });

  test("when denied, links to the settings, and a search still works", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
    await tap("Use my location");
    expectText(/Location access is not allowed/);
    await tap("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    await pick(/^From,/, "Rome");
    expect(button("From, Rome")).toBeOnTheScreen();
    expectNoText(/Location access is not allowed/);
  });

  test("refuses a position that is only known to kilometres", async () => {
    location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 9.97, longitude: 76.29, accuracy: 3000 },
    });
    await tap("Use my location");
    expectText(/too rough/);
    expect(button("From, Choose a starting point")).toBeOnTheScreen();
  });

  test("says when location is turned off", async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    await tap("Use my location");
    expectText(/Location is turned off/);
  });

  test("gives up on a slow fix, and can be tried again", async () => {
    hold(location.getCurrentPositionAsync);
    await tap("Use my location");
    expect(button("Finding your location")).toBeDisabled();
    await wait(15_000);
    expectText(/taking too long/);
    await tap("Use my location");
    expect(button("From, Kochi")).toBeOnTheScreen();
  });

  test("keeps the position when the relay cannot name it", async () => {
    goOffline();
    await tap("Use my location");
    expect(button("From, My location")).toBeOnTheScreen();
    expectText(/Its name needs a connection/);
  });

  test("a late fix neither replaces a place chosen meanwhile nor leaves the device", async () => {
    const giveFix = hold(location.getCurrentPositionAsync);
    await tap("Use my location");
    await pick(/^From,/, "Rome");
    await giveFix({ coords: { latitude: 9.97, longitude: 76.29 } });
    expect(button("From, Rome")).toBeOnTheScreen();
    expect(relay.reverse).not.toHaveBeenCalled();
  });
});

describe("place search", () => {
  beforeEach(() => tap(/^From,/));

  test("waits for three characters and a pause", async () => {
    await type("Ko");
    for (const text of ["Koc", "Koch", "Kochi"]) {
      fireEvent.changeText(screen.getByLabelText("Search for a place"), text);
      await wait(200);
    }
    expect(relay.suggest).not.toHaveBeenCalled();
    await wait(200);
    expect(relay.suggest.mock.calls.map(([text]) => text)).toEqual(["Kochi"]);
  });

  test("a late reply never replaces a newer one", async () => {
    const replyLate = hold(relay.suggest);
    await type("Rom");
    await type("Lon");
    await replyLate({ data: [rome] });
    expectText(london.name);
    expectNoText(rome.name);
  });

  test("while a search is slow, it says so, and the old rows are gone", async () => {
    await type("Rom");
    hold(relay.suggest);
    await type("Lon");
    expectText("Searching");
    expectNoText(rome.name);
  });

  test("looks first near the other end, and says only roughly where that is", async () => {
    fill({ origin: null, destination: kochi });
    await type("Rom");
    expect(relay.suggest.mock.lastCall[1].near).toEqual({ lat: 9.97, lng: 76.29 });
  });

  test("takes the focus once the sheet is up, as Android needs, and makes room for the keyboard", async () => {
    expect(screen.getByLabelText("Search for a place").props.autoFocus).toBe(Platform.OS !== "android");
    expect(TextInput.prototype.focus).toHaveBeenCalled();
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe("padding");
  });

  test("a slow search can be retried", async () => {
    relay.suggest.mockResolvedValueOnce({ problem: "timeout" });
    await type("Rom");
    expectText("The search took too long.");
    await tap("Retry");
    expectText("Rome");
  });
});
