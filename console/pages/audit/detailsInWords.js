const DATE_FIELD = /^(from|to|.+On)$/;
const DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** Where the words of each enum that a request may hold are kept. */
const ENUMS = {
  role: 'role',
  part: 'system:names',
  vehicleType: 'vehicle',
  changed: 'orders:fields',
  stage: 'orders:timeline.steps',
  kind: 'applications:kinds',
  document: 'applications:kinds',
  status: 'audit:statuses',
};

function valueInWords(name, value, tools) {
  const { t, format, areaName } = tools;
  if (value === null || value.length === 0) return t('audit:nothing');
  if (Array.isArray(value)) return value.map((each) => valueInWords(name, each, tools)).join(', ');
  if (name === 'alert') return t(`alerts:kinds.${value}.title`);
  if (name in ENUMS) return t(`${ENUMS[name]}.${value}`);
  if (name === 'areaId') return areaName(value);
  if (name.endsWith('Egp')) return format.money(value);
  if (name.endsWith('Pct')) return format.percent(value);
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  if (INSTANT.test(value) && Date.parse(value)) return format.dateTime(value);
  if (DATE_FIELD.test(name) && DATE.test(value) && Date.parse(value)) return format.fullDate(value);
  return String(value);
}

/** The fields of an entry that have a label. A setting that was emptied is a change; an empty reason is not. */
export function detailsInWords({ was = {}, ...details }, tools) {
  const labelIn = (key) => tools.t(key, { defaultValue: '' });
  // The database does not keep the order of an entry's fields, so they follow the order of their labels.
  const order = Object.keys(tools.t('audit:fields', { returnObjects: true }));
  const fields = Object.entries(details).sort(([one], [other]) => order.indexOf(one) - order.indexOf(other));
  return fields.flatMap(([name, value]) => {
    const isGiven = (value ?? '') !== '';
    const label =
      labelIn(`settings:fields.${name}.label`) ||
      (isGiven && labelIn([`audit:fields.${name}`, `orders:fields.${name}`]));
    if (!label) return [];
    const inWords = (each) => valueInWords(name, each, tools);
    const hasChanged = name in was && inWords(was[name]) !== inWords(value);
    return [{ name, label, value: inWords(value), before: hasChanged && inWords(was[name]) }];
  });
}
