import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, processColor, StyleSheet } from "react-native";
import { camera, constants } from "../../../testing/device";
import { launch, plan, tap } from "../../../testing/phoneRider";
import { FIXED_PLACES } from "../../../testing/standIn";
import { DAY } from "@/theme/palette";

const { kochi, thrissur } = FIXED_PLACES;
// North, then south: the morning sun is on the right, then on the left.
const THERE_AND_BACK = { stops: [thrissur], destination: { ...kochi, id: "port", name: "Port", lng: 76.2 } };

const propsOf = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const expectChosen = (text) => expect(screen.getByTestId("chosen-segment")).toHaveTextContent(text);

async function openMap(keyFor, trip = THERE_AND_BACK) {
  constants.expoConfig.extra = { hasMapKey: { [keyFor]: true } };
  await launch();
  await plan(trip);
  await tap("Map");
}

describe("with a map key", () => {
  test("Google's map shows the legend's colours and a marker at each place", async () => {
    await openMap(Platform.OS);
    expect(propsOf("MapView")).toMatchObject([{ provider: "google" }]);
    expect(propsOf("Polyline").map(({ strokeColor }) => strokeColor)).toEqual([DAY.light.left, DAY.light.right]);
    expect(propsOf("Marker")).toMatchObject([
      {
        title: "Kochi",
        coordinate: { latitude: expect.closeTo(kochi.lat, 6), longitude: expect.closeTo(kochi.lng, 6) },
      },
      { title: "Thrissur" },
      { title: "Port" },
    ]);
    expect(screen.getByTestId("map-key")).toHaveTextContent("AKochi1ThrissurBPort");
  });

  test("the route is fitted again once the map has a layout", async () => {
    await openMap(Platform.OS);
    fireEvent(screen.UNSAFE_getByType("MapView"), "layout");
    const [{ latitude, latitudeDelta }] = camera.animateToRegion.mock.lastCall;
    expect(latitude - latitudeDelta / 2).toBeLessThan(kochi.lat);
    expect(latitude + latitudeDelta / 2).toBeGreaterThan(thrissur.lat);
  });

  test("Expo Go, which does not hold the key, gets the plain map", async () => {
    constants.executionEnvironment = "storeClient";
    await openMap(Platform.OS);
    expect([propsOf("MapView"), screen.getAllByTestId(/^pin-/).length]).toEqual([[], 3]);
  });

  test("a night trip is grey", async () => {
    await openMap(Platform.OS, { typedTime: "2027-03-20T21:00" });
    expect(propsOf("Polyline")).toMatchObject([{ strokeColor: DAY.light.none_night }]);
  });

  test("a tap shows that segment's time and side", async () => {
    await openMap(Platform.OS);
    const tapAt = (latitude, longitude) =>
      fireEvent.press(screen.UNSAFE_getByType("MapView"), { nativeEvent: { coordinate: { latitude, longitude } } });
    tapAt(kochi.lat, kochi.lng);
    expectChosen(/^Sun on the right08:0[01]:\d\d to 08:0[012]:\d\d$/);
    tapAt(10.24, 76.204);
    expectChosen(/^Sun on the left10:2\d:\d\d to 10:2\d:\d\d$/);
    tapAt(10.24, 77);
    expectChosen(/^Tap the route/);
  });
});

describe("with a key only for the other platform", () => {
  beforeEach(() => openMap(Platform.OS === "ios" ? "android" : "ios"));

  test("the route is drawn without Google's map", () => {
    expect(propsOf("MapView")).toEqual([]);
    for (const light of ["left", "right"]) {
      expect(screen.getByTestId(`line-${light}`).props.stroke.payload).toBe(processColor(DAY.light[light]));
    }
    for (const kind of ["start", "stop", "end"]) expect(screen.getByTestId(`pin-${kind}`)).toBeOnTheScreen();
  });

  test("a tap shows that segment's time and side", () => {
    const { left, top } = StyleSheet.flatten(screen.getByTestId("pin-start").props.style);
    fireEvent.press(screen.getByLabelText(/^Map of the route/), {
      nativeEvent: { locationX: left + 10, locationY: top + 10 },
    });
    expectChosen(/^Sun on the right08:0[01]:\d\d to /);
  });
});
