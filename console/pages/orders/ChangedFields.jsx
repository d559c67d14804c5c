import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { UserText } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

function valueInWords(name, value, format) {
  if (name.endsWith('Egp')) return format.money(value);
  const inWords = {
    customerPhone: format.phone,
    distanceKm: format.km,
    weightKg: format.kg,
    readyAt: format.dateTime,
    deliverBy: format.dateTime,
    dropLat: (degrees) => degrees.toFixed(5),
    dropLng: (degrees) => degrees.toFixed(5),
    items: (items) => items.map((item) => `${item.name} ${format.ltr(`× ${format.quantity(item.qty)}`)}`).join(' · '),
  };
  return inWords[name]?.(value) ?? value;
}

/** What one change did to an order: each field's old value beside its new one. */
export function ChangedFields({ change: { from, to } }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const shown = (name, value) => (
    <UserText>{(value !== null && valueInWords(name, value, format)) || t('change.none')}</UserText>
  );

  return Object.keys(to).map((name) =>
    name === 'hasCode' ? (
      <Text key={name} size="sm">
        {t(to.hasCode ? 'change.codeSet' : 'change.codeRemoved')}
      </Text>
    ) : (
      <Group key={name} gap="2px 12px" fz="sm">
        {t(`fields.${name}`)}:
        <Text component="del" inherit c="dimmed" td="line-through">
          {shown(name, from[name])}
        </Text>
        <Text component="ins" inherit fw={700}>
          {shown(name, to[name])}
        </Text>
      </Group>
    ),
  );
}
