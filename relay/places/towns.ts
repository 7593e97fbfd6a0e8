import { existsSync } from "node:fs";
import { TOWNS_FILE } from "../installation";
import { SetupError } from "../refusal";
import { openPlaceIndex, type PlaceIndex } from "./index/read";

/** The world's towns, which are indexed when the project is built. */
export function openTowns(): PlaceIndex {
  if (!existsSync(TOWNS_FILE))
    throw new SetupError(`${TOWNS_FILE} is missing. Install again, or in a checkout run "npm run prepare".`);
  return openPlaceIndex(TOWNS_FILE);
}
