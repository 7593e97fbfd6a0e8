import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createApi, type Sources } from "./api";
import type { RelayConfig } from "./config";
import { SetupError } from "./refusal";

/** So that a client which sends slowly cannot hold a place among the requests in flight. */
const SLOW_CLIENT_LIMITS = { requestTimeout: 8000, headersTimeout: 8000, connectionsCheckingInterval: 1000 };
const COMPRESS_FROM_BYTES = 8 * 1024;

/** The browser itself then refuses any request to another host. */
const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "data:"],
};

/** Serves the relay, and the web app if `webRoot` is given. Resolves to the address. */
export async function listen({ host, port }: RelayConfig, sources: Sources, webRoot?: string): Promise<string> {
  const app = new Hono();
  app.use(
    secureHeaders({ contentSecurityPolicy, strictTransportSecurity: false }),
    compress({ threshold: COMPRESS_FROM_BYTES }),
  );
  app.route("/api", createApi(sources));
  if (webRoot) {
    app.use(async (c, next) => {
      // Expo names these files by their content; the page that lists them must always be fresh.
      c.header("Cache-Control", c.req.path.startsWith("/_expo/") ? "max-age=31536000, immutable" : "no-cache");
      await next();
    });
    app.use(serveStatic({ root: webRoot }));
  }

  const server = serve({ fetch: app.fetch, hostname: host, port, serverOptions: SLOW_CLIENT_LIMITS });
  await once(server, "listening").catch((error: Error) => {
    throw new SetupError(`${error.message}\nSet HOST or PORT to an address that is free.`);
  });
  return `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}
