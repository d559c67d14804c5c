import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { EntryBanner } from '../outbox/EntryBanner.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { CardHeading, Column, Hint, Icon, Pill, Row, Text } from '../ui/index.js';
import { CATEGORY_LOOKS } from './categories.js';
import { Subject } from './Subject.js';

/** A ticket where it was opened in the thread. With an `entry` it is still in the outbox. */
export function TicketCard({ row: { ticket, entry, isResolved, createdAt } }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const styles = useStyles();
  const title = t(`category.${ticket.category}`);
  const time = format.time(createdAt);
  const status = isResolved
    ? { tone: 'success', icon: 'checkmark', label: t('ticket.resolved') }
    : { tone: 'info', label: t('ticket.open') };

  return (
    <Column style={styles.card}>
      <CardHeading
        {...CATEGORY_LOOKS[ticket.category]}
        title={title}
        meta={entry ? time : t('ticket.meta', { number: ticket.number, time })}
      />
      <Subject about={ticket.about} />
      {Boolean(ticket.note) && <Text selectable>{ticket.note}</Text>}
      <Row wrap gap="sm" justify="space-between">
        {entry ? <EntryPill state={entry.state} /> : <Pill {...status} />}
        {Boolean(ticket.photoKey ?? entry?.photo) && (
          <Row gap="xs">
            <Icon name="image" size={16} color="quiet" />
            <Hint variant="caption">{t('ticket.photo')}</Hint>
          </Row>
        )}
      </Row>
      {entry?.refusal ? <EntryBanner entry={entry} title={title} /> : <Hint>{entry && t('outbox:kept')}</Hint>}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    marginVertical: space.xs,
    padding: space.gap,
    borderRadius: radius.dialog,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
}));
