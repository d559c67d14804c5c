const LOOKS = {
  delivered: { icon: 'checkmark-sharp', tone: 'success' },
  returned: { icon: 'arrow-undo', tone: 'success' },
  cancelled: { icon: 'close', tone: 'danger' },
  released: { icon: 'swap-horizontal', tone: 'info' },
  ending: { icon: 'hand-left', tone: 'warning' },
};

/** How an order that is no longer active is told: its `name` among the words, its icon and its tone. */
export function outcomeOf({ released, status }, phase) {
  if (phase === 'ending') return { name: 'ending', ...LOOKS.ending };
  const name = released ? 'released' : status;
  return { name, ...(phase === 'uploading' ? { icon: 'cloud-upload', tone: 'warning' } : LOOKS[name]) };
}
