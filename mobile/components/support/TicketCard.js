import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { useHasNetwork } from '../../hooks/useAppData.js';
import { EntryBanner } from '../outbox/EntryBanner.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { CardHeading, Column, Hint, Icon, Pill, Row, Text, TextLink } from '../ui/index.js';
import { CATEGORY_LOOKS } from './categories.js';
import { Subject } from './Subject.js';

/** Messages wait behind their report, so a photo that will not upload must not cut the captain off from support. */
function WithoutPhotoLink({ entry: { id, state, photo } }) {
  const { t } = useTranslation('support');
  const { outbox } = useServices();
  const save = useSave();
  const isPhotoStuck = useHasNetwork() && state === 'waiting' && photo && !photo.fileKey;
  return isPhotoStuck ? (
    <TextLink icon="send" label={t('ticket.withoutPhoto')} onPress={() => save(outbox.dropPhoto(id))} />
  ) : null;
}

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
      {entry && <WithoutPhotoLink entry={entry} />}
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
