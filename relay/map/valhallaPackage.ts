import { SetupError } from "../refusal";

const INSTALL_VALHALLA =
  'Valhalla is missing. Install it with "npm install @valhallajs/valhallajs", on Linux or an Apple-silicon Mac. ' +
  "On other systems, set ROUTER_URL.";

/** Valhalla is an optional dependency, so it is loaded only when a map needs it. */
export async function loadValhalla(): Promise<typeof import("@valhallajs/valhallajs")> {
  return import("@valhallajs/valhallajs").catch(() => {
    throw new SetupError(INSTALL_VALHALLA);
  });
}
