/**
 * Builds each feature once. A feature is a function that takes the tools and the other features' services by name, and
 * returns any of:
 * - service: what other features may call
 * - routes, frames: a handler for each of its names in the contract
 * - authenticate: `{ [kind]: async (token) => caller }`
 * - due: `[{ name, everySeconds, run(now) }]`; `run` gives how many things it did. Without `everySeconds` it is
 *   housekeeping, which one of the processes runs every ten minutes
 * - queues: `{ [name]: async (data) => {} }`, retried until they succeed
 * - start, stop
 *
 * `parts` lists what they returned, each after the features that it needs.
 */
export function composeFeatures(features, tools) {
  const services = { ...tools };
  const built = new Map();
  const building = [];

  function serviceOf(name) {
    if (building.includes(name)) throw new Error(`Features need each other: ${[...building, name].join(' -> ')}`);
    if (!built.has(name)) {
      building.push(name);
      built.set(name, features[name](services));
      building.pop();
    }
    return built.get(name).service;
  }

  const names = Object.keys(features);
  for (const name of names) Object.defineProperty(services, name, { get: () => serviceOf(name) });
  names.forEach(serviceOf);

  const parts = [...built.values()];
  return { services, parts, merged: (key) => Object.assign({}, ...parts.map((part) => part[key])) };
}
