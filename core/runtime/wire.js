/** An object on which reading a name that it lacks throws `complaint(name)`, so that a misspelling is never undefined. */
export const strictly = (values, complaint) =>
  new Proxy(values, {
    get(target, name) {
      // `await`, React and test runners ask any object for symbols, `then` and names that start with $ or @.
      if (name in target || typeof name === 'symbol' || /^(then$|toJSON$|[$@])/.test(name)) return target[name];
      throw new Error(complaint(name));
    },
  });

/**
 * Builds each service once, and gives them all by name together with `given`. A factory takes the others by name, and
 * each is built when it is first asked for, so their order does not matter. An unknown name, a name that is used twice,
 * and services that need each other all throw.
 */
export function wire(factories, given) {
  const built = { ...given };
  const building = [];
  const onDemand = { ...given };
  const available = strictly(onDemand, (name) => `${building.at(-1) ?? 'A service'} needs "${name}", which is unknown`);

  function build(name) {
    if (building.includes(name)) throw new Error(`Services need each other: ${[...building, name].join(' -> ')}`);
    if (!(name in built)) {
      building.push(name);
      built[name] = factories[name](available);
      building.pop();
    }
    return built[name];
  }

  for (const name of Object.keys(factories)) {
    if (name in given) throw new Error(`Two services are named "${name}"`);
    Object.defineProperty(onDemand, name, { get: () => build(name), enumerable: true });
  }
  for (const name of Object.keys(given)) Object.defineProperty(onDemand, name, { enumerable: false });
  Object.keys(factories).forEach(build);
  return built;
}
