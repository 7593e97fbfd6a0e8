import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { androidDialogs } from "../../testing/device";
import { button, expectText, fill, launch, plan, tap, wait } from "../../testing/phoneRider";
import { FIXED_PLACES } from "../../testing/standIn";
import { useRecents } from "@/state/recents";
import { instantOf, wallClockAt } from "@/time/zones";

const { sydney, berlin } = FIXED_PLACES;
const FIELD = /^Departure,/;

const wheel = () => screen.UNSAFE_getByType("DateTimePicker");
const dialog = () => androidDialogs.open.mock.lastCall[0];

/** As Android does: a dialog keeps the half that it was opened with, and answers in the zone that it was given. */
function answer(day, time) {
  const { mode, value, timeZoneName, onValueChange } = dialog();
  const [oldDay, oldTime] = wallClockAt(value.getTime(), timeZoneName).split("T");
  const wallClock = mode === "date" ? `${day}T${oldTime}` : `${oldDay}T${time}`;
  act(() => onValueChange({}, new Date(instantOf(wallClock, timeZoneName).utcMs)));
}

async function chooseTime(day, time) {
  await tap(FIELD);
  if (Platform.OS === "ios") {
    fireEvent(wheel(), "valueChange", {}, new Date(instantOf(`${day}T${time}`, wheel().props.timeZoneName).utcMs));
  } else {
    answer(day, time);
    answer(day, time);
  }
  await wait();
}

beforeEach(launch);

test("the picker opens on the origin's clock", async () => {
  fill({ origin: sydney });
  await tap(FIELD);
  const { mode, value, timeZoneName } = Platform.OS === "ios" ? wheel().props : dialog();
  expect(mode).toBe(Platform.OS === "ios" ? "datetime" : "date");
  expect(wallClockAt(value.getTime(), timeZoneName)).toBe("2027-03-20T08:00");
});

test("a chosen time is the origin's, even on another day than the phone's", async () => {
  fill({ origin: sydney, destination: { ...sydney, id: "north", lat: -33.5 } });
  await chooseTime("2027-03-15", "09:00");
  expect(button(/15 Mar.*09:00/)).toBeOnTheScreen();
  await tap("Analyse");
  expect(useRecents.getState().recents[0].request.departureAt).toBe("2027-03-15T09:00:00+11:00");
});

test("a new time on Result changes the answer", async () => {
  await plan();
  await chooseTime("2027-03-20", "15:00");
  expectText("Sit on the RIGHT");
});

if (Platform.OS === "ios") {
  test("the wheel keeps the app's 24 hours", async () => {
    await tap(FIELD);
    expect(wheel().props.locale).toBe("en@hours=h23");
  });
}

if (Platform.OS === "android") {
  test("the time dialog follows the date dialog, and leaving it changes nothing", async () => {
    fill();
    await tap(FIELD);
    answer("2027-04-01");
    expect(dialog()).toMatchObject({ mode: "time", is24Hour: true });
    expect(button(/20 Mar.*08:00/)).toBeOnTheScreen();
  });

  test("a time that the clocks skip moves forward, with a notice", async () => {
    fill({ origin: berlin });
    await chooseTime("2027-03-28", "02:30");
    expectText("The clocks go forward then, so the trip leaves at 03:30.");
  });

  test("a time that was skipped on the old day is kept on the new one", async () => {
    fill({ origin: berlin, typedTime: "2027-03-28T08:00" });
    await chooseTime("2027-03-29", "02:30");
    expect(button(/29 Mar.*02:30/)).toBeOnTheScreen();
  });
}
