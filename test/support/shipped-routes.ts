import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { buildApp } from "../../api/app";

/** The routes that the shipped app registers, and those in its document, as "GET /media/{id}". */
export async function shippedRoutes() {
  const registered = new Set();
  // Fastify announces itself before any route can be added.
  const watch = ({ fastify }) =>
    fastify.addHook("onRoute", ({ method, url }) => {
      for (const each of [method].flat()) {
        registered.add(`${each.replace("HEAD", "GET")} ${url.replace(/:(\w+)/g, "{$1}")}`);
      }
    });
  subscribe("fastify.initialization", watch);
  const api = await buildApp({});
  unsubscribe("fastify.initialization", watch);

  const { paths } = (await api.inject("/openapi.json")).json();
  await api.close();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, entry]) => [`${method.toUpperCase()} ${path}`, entry]),
  );
  return { registered: [...registered], documented: Object.fromEntries(documented) };
}
