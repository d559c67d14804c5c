import { useCallback } from 'react';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { PagedList, SectionTitle } from '../ui/index.js';
import { byDay, rowTypeOf } from './byDay.js';
import { TransactionRow } from './TransactionRow.js';

/** The ledger, as one card for each day. Other props go to `PagedList`. */
export function TransactionList({ today, onOpen, ...list }) {
  const format = useFormat();
  const styles = useStyles();
  const toRows = useCallback((items) => byDay(items, ({ createdAt }) => format.calendar.dateOf(createdAt)), [format]);
  const renderItem = useCallback(
    ({ item: { day, record, isFirst, isLast }, index }) =>
      day ? (
        <SectionTitle title={format.day(day, today)} style={[styles.day, index > 0 && styles.laterDay]} />
      ) : (
        <TransactionRow row={record} isFirst={isFirst} isLast={isLast} onOpen={onOpen} />
      ),
    [format, styles, today, onOpen],
  );
  return (
    <PagedList
      toRows={toRows}
      getItemType={rowTypeOf}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      {...list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  day: { paddingBottom: space.sm },
  laterDay: { paddingTop: space.xl },
}));
