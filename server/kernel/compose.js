import { strictly, wire } from '@sekka/core/runtime/wire.js';
import { createEvents } from './events.js';

/** Emitted by the HTTP layer after each staff write. */
const KERNEL_EVENTS = ['staff.acted'];

function withoutTwins(kind, entries) {
  const names = entries.map(([name]) => name);
  const twin = names.find((name, index) => names.indexOf(name) !== index);
  if (twin) throw new Error(`Two features have "${twin}" among their ${kind}`);
  return Object.fromEntries(entries);
}

/**
 * Builds each feature once. A feature's index.js exports:
 * - needs: the names of the tools and other features that it uses. It is handed these and no others
 * - emits: the names of its events, if it has any
 * - create(needed), which returns any of:
 *   - service: what other features may call
 *   - routes, frames: a handler for each of its names in the contract
 *   - authenticate: `{ [kind]: async (token) => caller }`
 *   - due: `[{ name, everySeconds, run(now) }]`; `run` gives how many things it did. Without `everySeconds` it is
 *     housekeeping, which runs every ten minutes. A long one has `interrupt()`, for when the server stops
 *   - queues: `{ [name]: { concurrency, run(data) } }`; a job is retried until `run` succeeds
 *   - start, stop
 *
 * `parts` lists what they returned, each after the features that it needs.
 */
export function composeFeatures(features, tools) {
  const events = createEvents([...KERNEL_EVENTS, ...Object.values(features).flatMap(({ emits = [] }) => emits)]);
  const parts = [];

  const factoryOf = (name, { needs, emits = [], create }) =>
    function build(services) {
      const needed = needs.map((need) => [need, need === 'events' ? events.emitting(emits) : services[need]]);
      const part = create(
        strictly(Object.fromEntries(needed), (need) => `${name} does not list "${need}" in its needs`),
      );
      parts.push(part);
      return part.service;
    };

  const factories = Object.entries(features).map(([name, feature]) => [name, factoryOf(name, feature)]);
  const services = wire(Object.fromEntries(factories), { ...tools, events });

  const merged = (kind) =>
    withoutTwins(
      kind,
      parts.flatMap((part) => Object.entries(part[kind] ?? {})),
    );
  const due = parts.flatMap((part) => part.due ?? []).map((piece) => [piece.name, piece]);
  return { services, parts, merged, due: Object.values(withoutTwins('due work', due)) };
}
