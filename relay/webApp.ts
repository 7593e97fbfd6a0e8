import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { etag } from "hono/etag";
import { statSync } from "node:fs";
import { SCREEN_PATHS } from "../src/types/addresses";

/** Serves the built web app. Its files were compressed by the build. */
export function webApp(root: string): Hono {
  const files =
    (path?: string): ReturnType<typeof serveStatic> =>
    async (c, next) => {
      let tag = "";
      const onFound = (file: string): void => {
        const { size, mtimeMs } = statSync(file);
        tag = `W/"${size}-${Math.round(mtimeMs)}"`;
      };
      const reply = await serveStatic({ root, path, precompressed: true, onFound })(c, next);
      if (!reply || !tag) return;
      reply.headers.set("ETag", tag);
      reply.headers.set("Vary", "Accept-Encoding");
      // Expo names these files by their content; the page that lists them must always be fresh.
      reply.headers.set("Cache-Control", c.req.path.startsWith("/_expo/") ? "max-age=31536000, immutable" : "no-cache");
      return reply;
    };

  const app = new Hono().use(etag());
  for (const path of Object.values(SCREEN_PATHS)) app.get(`/${path}`, files("index.html"));
  return app.get("*", files());
}
