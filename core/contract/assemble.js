function collect(features, part) {
  const collected = Object.create(null);
  for (const [name, definition] of features.flatMap((feature) => Object.entries(feature[part] ?? {}))) {
    if (name in collected) throw new Error(`The contract names "${name}" twice in its ${part}`);
    collected[name] = definition;
  }
  return collected;
}

/**
 * Joins feature modules into one contract. A route has:
 * - method, path, summary, and `status` where success is not 200
 * - auth: 'open', 'captain', 'platform', 'operator' or 'staff'; a staff route lists its `roles` beside admin
 * - unlimited: an open route that is not counted against its address
 * - params, query, body: schemas of the request; `bodyBytes` raises the size limit; `uploadBytes` takes a file
 * - ownIdempotency: the handler knows a repeat by itself, so no answer is stored for its Idempotency-Key
 * - slow: a staff write that waits for an outside service, so it runs in no transaction and a repeat runs again
 * - response: the schema of the reply, or `produces`: its media type
 */
export function assemble(features) {
  const errors = collect(features, 'errors');
  return {
    errors,
    routes: collect(features, 'routes'),
    framesToServer: collect(features, 'framesToServer'),
    framesToApp: collect(features, 'framesToApp'),
    errorMessage: (code, language, details = {}) =>
      errors[code][language].replace(/{{(\w+)}}/g, (_, name) => details[name] ?? ''),
  };
}
