import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FIXED_PLACES } from "./testing/standIn";
import { asyncStorage, goOffline, relay } from "./testing/device";
import {
  button,
  expectNoText,
  expectText,
  launch,
  pick,
  plan,
  relaunch,
  select,
  tap,
  type,
} from "./testing/phoneRider";

const { kochi, aluva, chalakudy, thrissur } = FIXED_PLACES;
const RECENT = /^Kochi to Thrissur/;

beforeEach(launch);

describe("the answer", () => {
  test("a fresh install has no recents, and nothing to analyse", () => {
    expectText("No recent trips yet");
    expect(button("Analyse")).toBeDisabled();
  });

  test("places from the search and a vehicle from the picker lead to a side", async () => {
    await pick(/^From,/, "Kochi");
    await pick(/^To,/, "Thrissur");
    await select("Vehicle", "train");
    await tap("Analyse");
    expect(relay.route.mock.calls.map((call) => call.slice(0, 4))).toEqual([[kochi, [], thrissur, "train"]]);
    expectText("Sit on the LEFT");
    expectText(/^Train · 10:05 to /);
    expectText("Approximate route");
  });

  test.each([
    ["09:00", "Sit on the LEFT", /sun comes mostly from the right/],
    ["15:00", "Sit on the RIGHT", /sun comes mostly from the left/],
  ])("due north at %s: %s", async (time, headline, description) => {
    await plan({ destination: { ...thrissur, lng: kochi.lng }, typedTime: `2027-03-20T${time}` });
    expectText(headline);
    expect(screen.getByLabelText(description)).toBeOnTheScreen();
  });

  test("a trip after sunset has no direct sun, and scores 100", async () => {
    await plan({ typedTime: "2027-03-20T21:00" });
    expectText("No direct sun on this trip");
    expectText("Shade score 100");
  });

  test("two stops give three leg cards, each with a side", async () => {
    await plan({ stops: [aluva, chalakudy] });
    const cards = screen.getAllByTestId("leg-card");
    expect(cards).toHaveLength(3);
    for (const card of cards) expect(within(card).getByText("Sit on the LEFT")).toBeOnTheScreen();
  });

  test("after a train reverses, the leg's card and the share give the other side as the same seat", async () => {
    const legs = [
      [kochi, thrissur],
      [thrissur, aluva],
    ].map((points) => ({ points, durationSec: 2400, distanceM: 50_000 }));
    relay.route.mockResolvedValueOnce({ data: { approximate: false, legs } });
    await plan({ vehicle: "train", stops: [thrissur], destination: aluva });
    const sameSeat = /Sit on the RIGHT\s*The train has reversed.*the side that you took at the start/;
    expect(screen.getByTestId("headline")).toHaveTextContent("Sit on the LEFT");
    expect(screen.getAllByTestId("leg-card")[1]).toHaveTextContent(sameSeat);
    await tap("Share");
    expect(screen.getByTestId("share-card")).toHaveTextContent(sameSeat);
  });

  test("the return trip leaves an hour after the arrival", async () => {
    await plan();
    expectText(/08:00 to about 09:35/);
    await tap("Return trip");
    expectText("Thrissur to Kochi");
    expectText(/10:35 to about 12:10/);
  });
});

test("VoiceOver is told the answer, which other screen readers get from a live region", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await plan();
  const heard = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(heard.includes("Sit on the LEFT")).toBe(Platform.OS === "ios");
});

test("a drag along the strip shows that moment, and Whole trip goes back", async () => {
  await plan({ typedTime: "2027-03-20T17:45" });
  const track = screen.getByTestId("strip-track", { includeHiddenElements: true });
  act(() => track.props.onLayout({ nativeEvent: { layout: { width: 200 } } }));
  act(() => track.props.onResponderMove({ nativeEvent: { locationX: 200 } }));
  expectText("19:20 · Your seat: Night");
  await tap("Whole trip");
  expectText("Sun on your seat");
});

describe("without a connection", () => {
  test("a recent opens from the cache with a badge, also after a restart", async () => {
    await plan();
    expectNoText("Cached route");
    goOffline();
    await relaunch();
    await tap(RECENT);
    expectText("Cached route");
    expectText("Sit on the LEFT");
  });

  test("a search says so, and offers the recent places", async () => {
    await plan();
    goOffline();
    await relaunch();
    await tap(/^From,/);
    await type("Rome");
    expectText("Search needs a connection");
    expect(within(screen.getByTestId("places")).getByText("Thrissur")).toBeOnTheScreen();
  });

  test("the return trip runs the outward path backwards", async () => {
    await plan();
    goOffline();
    await tap("Return trip");
    expectText("Thrissur to Kochi");
    expectText("Cached route");
  });

  test("with a connection, a recent only fills the form", async () => {
    await plan();
    await relaunch();
    await tap(RECENT);
    expect(button("From, Kochi")).toBeOnTheScreen();
    expect(screen.queryByTestId("headline")).toBeNull();
  });
});

describe("failures", () => {
  test.each([
    ["offline", /needs a connection/],
    ["timeout", /took too long/],
    ["unavailable", /not answering/],
  ])("a route that fails as %s can be retried", async (problem, message) => {
    relay.route.mockResolvedValueOnce({ problem });
    await plan();
    expectText(message);
    await tap("Retry");
    expectText("Sit on the LEFT");
  });

  test("a place off the map is named", async () => {
    relay.route.mockResolvedValueOnce({ problem: "off-map", place: 1 });
    await plan({ stops: [aluva] });
    expectText("This relay's map does not cover Aluva.");
  });

  test("no route keeps the form, and adds no recent", async () => {
    relay.route.mockResolvedValueOnce({ problem: "no-route" });
    await plan({ stops: [aluva] });
    expectText("No route between these places for this vehicle.");
    expectNoText("Retry");
    await tap("Change the trip");
    for (const name of ["From, Kochi", "Stop 1, Aluva", "To, Thrissur", /20 Mar.*08:00/]) {
      expect(button(name)).toBeOnTheScreen();
    }
    expectText("No recent trips yet");
  });

  test("a failed write is shown, and the answer stays", async () => {
    asyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
    await plan();
    expectText(/could not be saved/);
    expectText("Sit on the LEFT");
  });

  test("a rendering error offers a way back to Home, with the recents kept", async () => {
    await plan();
    await tap("Back");
    const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
    relay.route.mockResolvedValueOnce({ data: { approximate: false, legs: null } });
    await plan({ destination: aluva });
    logged.mockRestore();
    expectText(/could not be shown/);
    await tap("Back to Home");
    expect(button(RECENT)).toBeOnTheScreen();
  });
});
