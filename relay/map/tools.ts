import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { SetupError } from "../refusal";

const INSTALL_VALHALLA =
  'Valhalla is missing. Install it with "npm install @valhallajs/valhallajs", on Linux or an Apple-silicon Mac. ' +
  "On other systems, set ROUTER_URL.";
const KEPT_ERROR_CHARS = 2000;

/** Valhalla is an optional dependency, so it is loaded only when a map needs it. */
export async function loadValhalla(): Promise<typeof import("@valhallajs/valhallajs")> {
  return import("@valhallajs/valhallajs").catch(() => {
    throw new SetupError(INSTALL_VALHALLA);
  });
}

export function valhallaCommand(): string {
  return join(dirname(require.resolve("@valhallajs/valhallajs")), "bin/valhalla-cli.js");
}

export function requireProgram(program: string, debianPackage: string): void {
  if (!spawnSync(program, ["--version"]).error) return;
  throw new SetupError(
    `${program} is missing. Install it with "apt install ${debianPackage}" or "brew install ${debianPackage}".`,
  );
}

/** Yields what a program prints, line by line, and throws if it fails. */
export async function* linesFrom(program: string, args: string[]): AsyncGenerator<string> {
  const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"] });
  const closed = once(child, "close");
  let errors = "";
  child.stderr.on("data", (chunk: Buffer) => (errors = (errors + chunk).slice(-KEPT_ERROR_CHARS)));
  try {
    yield* createInterface({ input: child.stdout });
    const [status] = await closed;
    if (status !== 0) throw new SetupError(`The map was not built, and any old one is unchanged.\n${errors.trim()}`);
  } finally {
    child.kill();
  }
}

export async function runProgram(program: string, args: string[]): Promise<string> {
  let output = "";
  for await (const line of linesFrom(program, args)) output += line;
  return output;
}
