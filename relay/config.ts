import * as v from "valibot";
import { SetupError } from "./refusal";

/** The community servers' limit. A server on this machine is the operator's own, and gets none. */
const POLITE_PER_SECOND = 1;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const isWebAddress = (text: string): boolean => /^https?:\/\//i.test(text) && URL.canParse(text);
const address = v.optional(v.pipe(v.string(), v.check(isWebAddress, "must be an http or https address")));
const numeral = v.pipe(v.string(), v.decimal("must be a number"), v.transform(Number));
const rate = v.optional(v.pipe(numeral, v.gtValue(0, "must be above 0")));

const environmentSchema = v.object({
  HOST: v.optional(v.string(), "127.0.0.1"),
  PORT: v.optional(v.pipe(numeral, v.integer(), v.minValue(0), v.maxValue(65_535)), "8787"),
  MAP_DIR: v.optional(v.string()),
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
  const {
    success,
    output: data,
    issues,
  } = v.safeParse(environmentSchema, Object.fromEntries(set), { abortEarly: true });
  if (!success) throw new SetupError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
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
