const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** Where the words of each enum that a request may hold are kept. */
const ENUMS = {
  role: 'role',
  vehicleType: 'vehicle',
  stage: 'orders:timeline.steps',
  kind: 'applications:kinds',
  document: 'applications:kinds',
  status: 'audit:statuses',
};

function valueInWords(name, value, { t, format, areaName }) {
  if (value === null || value.length === 0) return t('audit:nothing');
  if (name in ENUMS) return t(`${ENUMS[name]}.${value}`);
  if (name === 'areaId') return areaName(value);
  if (name.endsWith('Egp')) return format.money(value);
  if (name.endsWith('Pct')) return format.percent(value);
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  if (INSTANT.test(value) && Date.parse(value)) return format.dateTime(value);
  return [value].flat().join(', ');
}

/** The fields of an entry that have a label. A setting that was emptied is a change; an empty reason is not. */
export function detailsInWords(details, tools) {
  const labelIn = (key) => tools.t(key, { defaultValue: '' });
  return Object.entries(details).flatMap(([name, value]) => {
    const isGiven = (value ?? '') !== '';
    const label =
      labelIn(`settings:fields.${name}.label`) ||
      (isGiven && labelIn([`audit:fields.${name}`, `orders:fields.${name}`]));
    return label ? [{ name, label, value: valueInWords(name, value, tools) }] : [];
  });
}
