import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createApi, type Sources } from "./api";
import type { RelayConfig } from "./config";
import { SetupError } from "./refusal";
import { webApp } from "./webApp";

/** So that a client which sends slowly cannot hold a place among the requests in flight. */
const SLOW_CLIENT_LIMITS = { requestTimeout: 8000, headersTimeout: 8000, connectionsCheckingInterval: 1000 };
/** Longer than any query may take. */
const CLOSING_MS = 10_000;
const IDLE_CHECK_MS = 50;

/** The browser itself then refuses any request to another host. */
const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "data:"],
};

export type Listening = {
  address: string;
  /** Takes no more requests, and resolves once those in flight are answered. */
  close(): Promise<void>;
};

/** Serves the relay, and the web app if `webRoot` is given. */
export async function listen(
  { host, port }: Pick<RelayConfig, "host" | "port">,
  sources: Sources,
  webRoot?: string,
): Promise<Listening> {
  const app = new Hono();
  app.use(secureHeaders({ contentSecurityPolicy, strictTransportSecurity: false }));
  app.route("/api", createApi(sources));
  if (webRoot) app.route("/", webApp(webRoot));

  const server = serve({ fetch: app.fetch, hostname: host, port, serverOptions: SLOW_CLIENT_LIMITS }) as Server;
  await once(server, "listening").catch((error: Error) => {
    throw new SetupError(`${error.message}\nSet HOST or PORT to an address that is free.`);
  });
  return {
    address: `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // A kept-alive connection would otherwise stay open after its answer.
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref();
      setTimeout(() => server.closeAllConnections(), CLOSING_MS).unref();
      await once(server.close(), "close");
    },
  };
}
