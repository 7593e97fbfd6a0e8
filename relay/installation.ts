import { join } from "node:path";

// This file is in relay/ as source, and bundled into dist/ as the installed command. These paths suit both.
export const WEB_ROOT = join(__dirname, "../dist/web");
export const TOWNS_FILE = join(__dirname, "../dist/towns.db");

export const IS_SOURCE = __filename.endsWith(".ts");

/** The command that this user has. */
export const MAP_COMMAND = `${IS_SOURCE ? "npm run map --" : "sun-shade map"} FILE.osm.pbf`;
