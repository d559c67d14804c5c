import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Banner, Column, Hint } from '../ui/index.js';
import { loadMore, NextPage } from '../ui/PagedList.js';
import { Bubble, TypingBubble } from './Bubble.js';
import { TicketCard } from './TicketCard.js';

function Resolved({ row: { ticket } }) {
  const { t } = useTranslation('support');
  return <Banner tone="success" text={t('chat.resolved', { number: ticket.number })} />;
}

function OfUnknownKind({ row: { kind, body } }) {
  const { t } = useTranslation('support');
  return <Banner tone="neutral" text={body || t(`${kind}.text`)} />;
}

const CONTENTS = { text: Bubble, opened: TicketCard, resolved: Resolved };

function ThreadRow({ row }) {
  const { clock } = useServices();
  const format = useFormat();
  const styles = useStyles();
  const Content = CONTENTS[row.kind] ?? OfUnknownKind;
  return (
    <Column style={styles.row}>
      <Hint role="heading" aria-level={2} variant="tag" align="center">
        {row.startsDay && format.day(row.createdAt, clock.now())}
      </Hint>
      <Content row={row} />
    </Column>
  );
}

const renderRow = ({ item }) => <ThreadRow row={item} />;

/** Upside down, so that it opens on the newest row, stays there as the keyboard rises, and grows older at the top. */
export function Thread({ query, rows, isAgentTyping }) {
  const styles = useStyles();
  const list = useRef(null);
  const ownNewest = rows.find(({ sender }) => sender === 'captain')?.key;
  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [ownNewest]);

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => loadMore(query)}
      ListHeaderComponent={isAgentTyping ? TypingBubble : null}
      ListFooterComponent={<NextPage query={query} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  row: { paddingTop: space.sm },
}));
