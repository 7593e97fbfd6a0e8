import {
  chmodSync,
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { basename, join, resolve } from "node:path";
import { BUILD_PREFIX, currentBuild, FORMAT, FORMAT_1_FILES, MANIFEST, type Manifest } from "./layout";

/** A build's name holds the id of its process, so that another can tell whether it is still at work. */
const BUILD_NAME = new RegExp(`^${BUILD_PREFIX}(?:(\\d+)_)?[a-zA-Z\\d]{6}$`);

/** A new, empty build. What a killed process or an earlier map left behind is removed first. */
export function startBuild(mapDir: string): string {
  const current = currentBuild(mapDir);
  mkdirSync(mapDir, { recursive: true });
  for (const name of readdirSync(mapDir)) {
    const [isOurs, pid] = BUILD_NAME.exec(name) ?? [];
    const folder = resolve(mapDir, name);
    if (isOurs && folder !== current?.folder && !(pid && isRunning(+pid)))
      rmSync(folder, { recursive: true, force: true });
  }
  return mkdtempSync(resolve(mapDir, `${BUILD_PREFIX}${process.pid}_`));
}

function isRunning(pid: number): boolean {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === "EPERM";
  }
}

/**
 * Makes a finished build the folder's map. The one before it is removed, which a running relay survives, as it holds
 * its files open. Format 1's loose tiles are opened only when needed, so they stay until the next build.
 */
export function publishBuild(mapDir: string, build: string): void {
  const previous = currentBuild(mapDir);
  const manifest: Manifest = { format: FORMAT, build: basename(build) };
  writeFileSync(join(build, MANIFEST), JSON.stringify(manifest));
  // Or a power cut could leave a manifest that names half-written files.
  for (const name of readdirSync(build)) {
    const descriptor = openSync(join(build, name), "r+");
    fsyncSync(descriptor);
    closeSync(descriptor);
  }
  // A temporary folder is private, and the relay may run as another user.
  chmodSync(build, 0o755);
  renameSync(join(build, MANIFEST), join(mapDir, MANIFEST));
  if (previous && !existsSync(join(previous.folder, FORMAT_1_FILES.tiles)))
    rmSync(previous.folder, { recursive: true, force: true });
}
