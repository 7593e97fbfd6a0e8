const { getDefaultConfig } = require("expo/metro-config");
const { request } = require("node:http");

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Every build for a phone bundles through here, whichever tool started it.
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  if (!options.dev && options.platform !== "web" && !/^https?:\/\/[^/:]/i.test(process.env.RELAY_URL ?? "")) {
    throw new Error("A release build for a phone needs RELAY_URL, such as https://relay.example.org.");
  }
  return getTransformOptions(entries, options, ...rest);
};

// The web app asks its own address for the relay, so the dev server passes those requests on.
config.server.enhanceMiddleware = (serveApp) => (incoming, reply, next) => {
  if (!incoming.url.startsWith("/api/")) return serveApp(incoming, reply, next);
  const { url: path, method, headers } = incoming;
  const passed = request({ host: "127.0.0.1", port: process.env.PORT || 8787, path, method, headers }, (answer) =>
    answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
  );
  incoming.pipe(passed.on("error", () => reply.destroy()));
};

module.exports = config;
