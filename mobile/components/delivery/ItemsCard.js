import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { Card, Checkbox, DashedRule, Pill, Row, Text } from '../ui/index.js';

/** What is in the order and what it weighs. With `onTick` the rows can be ticked off; `ticked` holds their indexes. */
export function ItemsCard({ order: { items, weightKg }, ticked, onTick }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();

  function renderItem({ name, qty }, index) {
    const quantity = (
      <Text variant="bodyBold" ltr>
        {`×${format.quantity(qty)}`}
      </Text>
    );
    return onTick ? (
      <Checkbox
        key={index}
        label={name}
        trailing={quantity}
        checked={ticked.includes(index)}
        onChange={() => onTick(index)}
      />
    ) : (
      <Row key={index} style={styles.item}>
        <Text style={styles.name}>{name}</Text>
        {quantity}
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong">
          {onTick
            ? t('items.ticked', { done: ticked.length, total: items.length })
            : t('items.count', { count: items.length })}
        </Text>
        <Pill icon="cube-outline" label={format.kg(weightKg)} />
      </Row>
      {items.length > 0 && (
        <>
          <DashedRule />
          <View>{items.map(renderItem)}</View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 }, item: { paddingVertical: 3 }, name: { flex: 1 } });
