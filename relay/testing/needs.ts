import { spawnSync } from "node:child_process";
import { hasShared } from "../../testing/shared";

const hasProgram = (program) => !spawnSync(program, ["--version"]).error;
const CHECKS = {
  "the shared data": () => hasShared,
  Linux: () => process.platform === "linux",
  osmium: () => hasProgram("osmium"),
  python3: () => hasProgram("python3"),
  Valhalla: () =>
    spawnSync(process.execPath, ["-e", 'require("@valhallajs/valhallajs")'], { cwd: __dirname }).status === 0,
};

export const ROAD_TOOLS = ["osmium", "python3", "Valhalla"];

/** Skips the tests, saying why, where something is missing. With REQUIRE_ALL_TOOLS a missing tool fails them. */
export function describeWith(needs, title, tests) {
  const missing = needs.filter((need) => !CHECKS[need]()).join(" and ");
  if (!missing) return describe(title, tests);
  // The shared data is no part of the project, so no machine can be required to have it.
  if (!process.env.REQUIRE_ALL_TOOLS || missing === "the shared data")
    return describe.skip(`${title} (skipped: needs ${missing})`, tests);
  test(title, () => {
    throw new Error(`Needs ${missing}`);
  });
}
