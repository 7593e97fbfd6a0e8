import * as z from "zod";
import { SetupError } from "./refusal";

/** The community servers' limit. A server on this machine is the operator's own, and gets none. */
const POLITE_PER_SECOND = 1;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const address = z.url({ protocol: /^https?$/, error: "must be an http or https address" }).optional();
const rate = z.coerce.number({ error: "must be a number" }).positive().optional();

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number({ error: "must be a number" }).int().min(0).max(65_535).default(8787),
  MAP_DIR: z.string().optional(),
  ROUTER_URL: address,
  ROUTER_RATE: rate,
  GEOCODER_URL: address,
  GEOCODER_RATE: rate,
});

export type SourceConfig = { url: string; perSecond: number };

export type RelayConfig = {
  host: string;
  port: number;
  mapDir: string;
  /** The operator named the folder, so a missing map is a mistake and not a try-out. */
  mapRequired: boolean;
  router?: SourceConfig;
  geocoder?: SourceConfig;
};

export function readConfig(environment: Record<string, string | undefined>): RelayConfig {
  const set = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(set));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("\n"));
  return {
    host: data.HOST,
    port: data.PORT,
    mapDir: data.MAP_DIR ?? "map",
    mapRequired: data.MAP_DIR !== undefined,
    router: sourceAt(data.ROUTER_URL, data.ROUTER_RATE),
    geocoder: sourceAt(data.GEOCODER_URL, data.GEOCODER_RATE),
  };
}

function sourceAt(url: string | undefined, perSecond: number | undefined): SourceConfig | undefined {
  if (!url) return undefined;
  return { url, perSecond: perSecond ?? (LOOPBACK.test(new URL(url).hostname) ? Infinity : POLITE_PER_SECOND) };
}
