import { Share } from "react-native";
import { files, PNG_SIGNATURE, sharing, viewShot } from "../../../../testing/device";
import { button, expectText, launch, plan, tap } from "../../../../testing/phoneRider";

const share = jest.spyOn(Share, "share");

beforeEach(async () => {
  share.mockReset().mockResolvedValue({ action: "sharedAction" });
  await launch();
  await plan();
  await tap("Share");
});

test("text holds the headline, the times and the caveat", async () => {
  await tap("Text");
  const { message } = share.mock.lastCall[0];
  expect(message).toMatch(/^Sit on the LEFT\nKochi to Thrissur\n.*20 Mar · 08:00 to about 09:35\n/);
  expect(message).toContain("Approximate route");
  expect(message).toContain("UTC+05:30");
});

test("the card goes to the share sheet as a PNG file, every time", async () => {
  await tap("Image");
  await tap("Image");
  const [card, options] = viewShot.captureRef.mock.lastCall;
  expect(card.props.testID).toBe("share-card");
  expect(options).toEqual({ format: "png", result: "base64" });
  expect(sharing.shareAsync).toHaveBeenCalledTimes(2);
  const [uri, { mimeType }] = sharing.shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/\.png$/), "image/png"]);
  expect(files.get(uri)).toEqual(PNG_SIGNATURE);
});

test("a share that never settles, as on iOS when it is cancelled inside another app, blocks nothing", async () => {
  share.mockReturnValueOnce(new Promise(() => {}));
  await tap("Text");
  await tap("Text");
  expect(share).toHaveBeenCalledTimes(2);
});

test.each([
  ["Text", "the share sheet", share],
  ["Image", "the capture", viewShot.captureRef],
  ["Image", "the share sheet", sharing.shareAsync],
])("%s says so when %s fails", async (choice, _, step) => {
  step.mockRejectedValueOnce(new Error("refused"));
  await tap(choice);
  expectText("Sharing did not work. Try again.");
  expect(button(choice)).toBeEnabled();
});
