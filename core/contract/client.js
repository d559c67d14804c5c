export const pathOf = (route, params) => route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));

/**
 * One method per route: `client.getOrder({ params, query, body, ...options })`.
 * `send` carries the request and gives the reply's body, which is then checked against the contract.
 */
export function createClient(routes, send) {
  const methodFor =
    (route) =>
    async ({ params, ...request } = {}) => {
      const reply = await send({ ...request, route, url: pathOf(route, params) });
      return route.response ? route.response.parse(reply) : reply;
    };
  return Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, methodFor(route)]));
}
