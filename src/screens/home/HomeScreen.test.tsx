import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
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

  test("a slow search can be retried", async () => {
    relay.suggest.mockResolvedValueOnce({ problem: "timeout" });
    await type("Rom");
    expectText("The search took too long.");
    await tap("Retry");
    expectText("Rome");
  });
});
