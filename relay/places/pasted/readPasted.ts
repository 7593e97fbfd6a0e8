import { LINK } from "../../../src/types/limits";
import type { Position } from "../../../src/types/trip";
import { Refusal } from "../../refusal";
import { readCoordinates } from "./coordinates";
import { coordinatesInLink } from "./links";

/** The position in pasted coordinates or a map link, or `null` for a name. What is not certain is refused. */
export function readPasted(text: string): Position | null {
  const link = LINK.exec(text);
  if (!link) return readCoordinates(text);
  const position = readCoordinates(coordinatesInLink(link[0]) ?? "");
  if (position) return position;
  throw new Refusal(
    "bad-request",
    "The link holds no position. Paste the place's coordinates, or its full link from a browser.",
    {
      reason: "unclear-link",
    },
  );
}
