import type { AxiosRequestConfig, AxiosResponse } from "axios";
import PQueue from "p-queue";
import type { SourceConfig } from "./config";

/** With each source's cap on a reply, this bounds the memory that a source can fill. */
const MAX_OPEN_REQUESTS = 8;
const CLIENT_NAME = "sun-shade-relay";

export type Upstream = (request: AxiosRequestConfig, signal: AbortSignal) => Promise<AxiosResponse<unknown>>;

/** The one way out of the relay: a fixed address, at a set rate, with nothing of the rider's but the query. */
export function connectUpstream({ url, perSecond }: SourceConfig, maxReplyBytes: number): Upstream {
  const defaults: AxiosRequestConfig = {
    baseURL: url,
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    proxy: false,
    maxContentLength: maxReplyBytes,
    headers: { "User-Agent": CLIENT_NAME, "X-Client-Id": CLIENT_NAME },
  };
  // Loaded here, as it would be a seventh of the start-up of a relay that calls no server.
  const http = import("axios").then(({ create }) => create(defaults));
  const pacing = Number.isFinite(perSecond) ? { intervalCap: 1, interval: 1000 / perSecond, strict: true } : {};
  const queue = new PQueue({ concurrency: MAX_OPEN_REQUESTS, ...pacing });
  return (request, signal) => queue.add(async () => (await http).request({ ...request, signal }), { signal });
}
