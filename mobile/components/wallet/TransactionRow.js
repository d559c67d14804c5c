import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, IconTile, Money, Row, Text, Touchable } from '../ui/index.js';
import { kindOf, lookOf } from './rowKinds.js';

export const TransactionRow = memo(function TransactionRow({ row, isFirst, isLast, onOpen }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.top, isLast && styles.foot]}>
      <Touchable style={[styles.row, !isFirst && styles.divided]} onPress={() => onOpen(row)}>
        <IconTile size={40} {...lookOf(row)} />
        <Column grow gap="xxs">
          <Row gap="sm">
            <Text variant="label" style={styles.title}>
              {t(`rows.${kindOf(row)}.title`)}
            </Text>
            <Money signed variant="strong" egp={row.amountEgp} />
          </Row>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {[format.time(row.createdAt), row.note ?? row.storeName].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  slice: { paddingHorizontal: space.lg, backgroundColor: colors.card },
  top: { paddingTop: space.xs, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: { paddingBottom: space.xs, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.fill },
  title: { flex: 1 },
}));
