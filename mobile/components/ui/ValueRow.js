import { StyleSheet, View } from 'react-native';
import { DashedRule } from './DashedRule.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Money } from './Money.js';
import { Hint, Text } from './Text.js';

/** A label opposite its `value` in words, its `egp` in pounds, or any child. */
export function ValueRow({ icon, label, hint, value, egp, signed, ltr, children }) {
  return (
    <Row gap="sm">
      {icon && <Icon name={icon} size={18} color="quiet" />}
      <View style={styles.label}>
        <Text variant="small" color="quiet">
          {label}
        </Text>
        <Hint variant="caption">{hint}</Hint>
      </View>
      {egp !== undefined && <Money variant="bodyBold" egp={egp} signed={signed} />}
      {value !== undefined && (
        <Text variant="label" align="end" ltr={ltr} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </Row>
  );
}

/** The sum under a dashed rule. */
export function TotalRow({ label, ...money }) {
  return (
    <Column>
      <DashedRule />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong">{label}</Text>
        <Money variant="headline" {...money} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '64%' },
});
