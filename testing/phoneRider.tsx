import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import App from "../App";
import { FIXED_PLACES } from "./standIn";
import { resetDraft, useDraft } from "../src/state/draft";
import { queryClient } from "../src/state/queryClient";
import { useRecents } from "../src/state/recents";
import { writesSettled } from "../src/state/writes";

// Before every date that the tests choose, whenever they are run.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-06T04:32:00Z") }));
afterEach(() => writesSettled());

/** Lets time pass. In steps, because a render that one timer causes may start the next. */
export async function wait(ms = 400) {
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

/** Starts the app with nothing in memory, on whatever the device has stored. */
export async function launch() {
  resetDraft();
  queryClient.clear();
  useRecents.setState({ recents: [] });
  render(<App />);
  // Long enough for the other screens to be fetched.
  await wait(800);
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

/** Android's right-to-left texts start with a mark that no one sees. */
const seen = (text) =>
  Platform.OS === "android" && /^[\u0600-\u06ff]/.test(text) ? new RegExp(`^\u200f?${text}$`) : text;

export const button = (name) => screen.getByRole("button", { name: seen(name) });
export const textOnScreen = (text) => screen.getByText(seen(text));

export async function tap(name) {
  fireEvent.press(button(name));
  await wait();
}

export async function type(text) {
  fireEvent.changeText(screen.getByPlaceholderText("Place name or coordinates"), text);
  await wait(800);
}

export async function pick(opener, name) {
  await tap(opener);
  await type(name);
  fireEvent.press(within(screen.getByTestId("places")).getByText(name));
  await wait();
}

/** Chooses through the platform's picker, which iOS shows only after a tap. */
export async function select(label, value) {
  const opener = Platform.OS === "ios" && button(new RegExp(`^${label},`));
  const toggleWheel = () => opener && fireEvent.press(opener);
  toggleWheel();
  const { props } = screen.UNSAFE_getAllByType(Picker).findLast((each) => each.props.accessibilityLabel === label);
  const index = props.children.findIndex((item) => item.props.value === value);
  act(() => void props.onValueChange(value, index));
  toggleWheel();
  await wait();
}

/** Fills the form at once, for tests that are about what follows. */
export function fill(changes = {}) {
  const { kochi: origin, thrissur: destination } = FIXED_PLACES;
  act(() => useDraft.setState({ origin, destination, typedTime: "2027-03-20T08:00", ...changes }));
}

export async function plan(changes) {
  fill(changes);
  await tap("Analyse");
}

export const expectText = (text) => expect(textOnScreen(text)).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
