import { Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60, 300];

/** This process's Prometheus metrics. */
export function createMetrics() {
  const registry = new Registry();
  const named = (name, help) => ({ name: `sekka_${name}`, help, registers: [registry] });
  return {
    text: () => registry.metrics(),
    histogram: (name, help, labelNames = []) => new Histogram({ ...named(name, help), labelNames, buckets: SECONDS }),
    /** `read` gives the value when the metrics are asked for. */
    gauge: (name, help, read) =>
      new Gauge({
        ...named(name, help),
        async collect() {
          this.set(await read());
        },
      }),
  };
}
