export const pathOf = (route, params) => route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));

/**
 * One method per route: `client.getOrder({ params, query, body, ...options })`. Each calls `send` with the request and
 * the route's `name`, `route` and `url`, and gives what that gives.
 */
export function createClient(routes, send) {
  const methodFor =
    (name, route) =>
    async ({ params, ...request } = {}) =>
      send({ ...request, name, route, url: pathOf(route, params) });
  return Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, methodFor(name, route)]));
}
