import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const ROOT = join(__dirname, "..");
const TSX = join(ROOT, "node_modules/tsx/dist/loader.mjs");
export const CLI = [process.execPath, "--import", TSX, join(ROOT, "relay/cli.ts")];
const UNSET = {
  HOST: "",
  PORT: "0",
  MAP_DIR: "",
  ROUTER_URL: "",
  ROUTER_RATE: "",
  GEOCODER_URL: "",
  GEOCODER_RATE: "",
};

export const scratchFolder = (): string => mkdtempSync(join(tmpdir(), "sun-shade-test-"));

export type Served = { url: string; pid: number; folder: string; output(): string; stop(): Promise<void> };

/** Starts the real command on a free port, in an empty folder so that no map or .env is picked up. */
export async function serve(env: object = {}, command: string[] = CLI): Promise<Served> {
  const folder = scratchFolder();
  const child = spawn(command[0], command.slice(1), { cwd: folder, env: { ...process.env, ...UNSET, ...env } });
  const closed = once(child, "close");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    const hear = (chunk: Buffer): void => {
      output += chunk;
      const address = / is at (http\S+)/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on("data", hear);
    child.stderr.on("data", hear);
    void closed.then(() => reject(new Error(output)));
  });
  async function stop(): Promise<void> {
    child.kill();
    await closed;
    rmSync(folder, { recursive: true, force: true });
  }
  return { url, pid: child.pid ?? 0, folder, output: () => output, stop };
}

export function runMapCommand(
  extracts: string | string[],
  mapDir: string,
  env: object = {},
): { ok: boolean; output: string } {
  const options = { env: { ...process.env, ...UNSET, MAP_DIR: mapDir, ...env }, encoding: "utf8" } as const;
  const { status, stdout, stderr } = spawnSync(CLI[0], [...CLI.slice(1), "map", ...[extracts].flat()], options);
  return { ok: status === 0, output: stdout + stderr };
}

/** Builds a map and serves it. Stopping removes the map too. */
export async function serveMap(extracts: string | string[]): Promise<Served> {
  const mapDir = scratchFolder();
  const { ok, output } = runMapCommand(extracts, mapDir);
  if (!ok) throw new Error(output);
  const served = await serve({ MAP_DIR: mapDir });
  return { ...served, stop: () => served.stop().then(() => rmSync(mapDir, { recursive: true })) };
}

export async function post(
  url: string,
  body: unknown,
): Promise<{ status: number; body: ReturnType<typeof JSON.parse> }> {
  const reply = await fetch(url, { method: "POST", body: typeof body === "string" ? body : JSON.stringify(body) });
  return { status: reply.status, body: await reply.json() };
}
