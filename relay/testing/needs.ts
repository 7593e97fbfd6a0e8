import { spawnSync } from "node:child_process";
import { hasShared } from "../../testing/shared";

const hasProgram = (program) => !spawnSync(program, ["--version"]).error;
const CHECKS = {
  "the shared data": () => hasShared,
  osmium: () => hasProgram("osmium"),
  python3: () => hasProgram("python3"),
  Valhalla: () =>
    spawnSync(process.execPath, ["-e", 'require("@valhallajs/valhallajs")'], { cwd: __dirname }).status === 0,
};

export const ROAD_TOOLS = ["osmium", "python3", "Valhalla"];

/** Skips the tests, saying why, where something is missing. With REQUIRE_ALL_TESTS they fail instead. */
export function describeWith(needs, title, tests) {
  const missing = needs.filter((need) => !CHECKS[need]()).join(" and ");
  if (!missing) return describe(title, tests);
  if (!process.env.REQUIRE_ALL_TESTS) return describe.skip(`${title} (skipped: needs ${missing})`, tests);
  test(title, () => {
    throw new Error(`Needs ${missing}`);
  });
}
