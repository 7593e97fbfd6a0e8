import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";
import { SetupError } from "../refusal";

const KEPT_OUTPUT_CHARS = 1500;

/** Where a build does its work, and how it runs other programs. Each of them ends when the build is stopped. */
export type Workshop = {
  folder: string;
  /** Everything in here goes when the build ends. */
  scratchFolder: string;
  scratchFile(name: string): string;
  /** Yields what a program prints, and throws if it fails. */
  linesFrom(program: string, args: string[]): AsyncGenerator<string>;
  /** Resolves to the end of what it prints, which is all that a log is good for. */
  run(program: string, args: string[]): Promise<string>;
};

export function requireProgram(program: string, debianPackage: string): void {
  if (!spawnSync(program, ["--version"]).error) return;
  throw new SetupError(
    `${program} is missing. Install it with "apt install ${debianPackage}" or "brew install ${debianPackage}".`,
  );
}

export function openWorkshop(folder: string, signal: AbortSignal): Workshop {
  const scratchFolder = join(folder, "scratch");
  mkdirSync(scratchFolder);
  let files = 0;

  async function* linesFrom(program: string, args: string[]): AsyncGenerator<string> {
    signal.throwIfAborted();
    const child = spawn(program, args, { cwd: scratchFolder, stdio: ["ignore", "pipe", "pipe"] });
    const closed = once(child, "close");
    const stop = (): void => void (child.kill("SIGKILL"), child.stdout.resume());
    signal.addEventListener("abort", stop);
    let errors = "";
    child.stderr.on("data", (chunk: Buffer) => (errors = (errors + chunk).slice(-KEPT_OUTPUT_CHARS)));
    try {
      for await (const line of createInterface({ input: child.stdout })) if (line) yield line;
      const [status, killedBy] = await closed;
      signal.throwIfAborted();
      if (status !== 0) throw new SetupError(`${basename(program)} ${endingOf(killedBy)}\n${errors}`.trim());
    } finally {
      signal.removeEventListener("abort", stop);
      stop();
      // Or it could still write into a folder that is being removed.
      await closed;
    }
  }

  return {
    folder,
    scratchFolder,
    scratchFile: (name) => join(scratchFolder, `${++files}-${name}`),
    linesFrom,
    async run(program, args) {
      let output = "";
      for await (const line of linesFrom(program, args)) output = `${output}${line}\n`.slice(-KEPT_OUTPUT_CHARS);
      return output.trim();
    },
  };
}

function endingOf(killedBy: NodeJS.Signals | null): string {
  if (killedBy === "SIGKILL") return "was killed (SIGKILL), as happens when the machine runs out of memory.";
  if (killedBy === "SIGXFSZ") return "was refused more disk space, by a limit on the size of files.";
  // What a program gets when it writes to a mapped file and the disk has no room for it.
  if (killedBy === "SIGBUS") return "was killed (SIGBUS), as happens when the disk is full.";
  return killedBy ? `was killed (${killedBy}).` : "failed.";
}
