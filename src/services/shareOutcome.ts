/** "done" includes a sheet that the rider closed. A failure is thrown. */
export type ShareOutcome = "done" | "copied" | "downloaded";

export const SHARED_IMAGE_NAME = "sun-shade.png";
