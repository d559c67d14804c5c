/** Stops cleanly on Ctrl-C or SIGTERM. npm passes a signal on, so the same one may come twice. */
export function stopOnSignal(stop) {
  let stopping;
  const onSignal = () => (stopping ??= stop().then(() => process.exit(0)));
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}
