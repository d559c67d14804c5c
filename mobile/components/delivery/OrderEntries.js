import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { isOrderEntry } from '../../services/delivery/actions.js';
import { EntryBanner } from '../outbox/EntryBanner.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { Banner, Card, Text, ValueRow } from '../ui/index.js';

const nameKey = ({ route, request }) => `entry.${request.body.status ?? route}`;

/**
 * The queued requests that the server refused, for this order or an earlier one, which the captain has to deal with.
 */
export function RefusedEntries({ onSupport }) {
  const { t } = useTranslation('delivery');
  const { delivery, outbox } = useServices();
  const { entries, hasUnreadable } = useStore(outbox.store);
  const refused = entries.filter((entry) => entry.refusal && isOrderEntry(entry));
  return (
    <>
      {refused.map((entry) => (
        <EntryBanner
          key={entry.id}
          entry={entry}
          title={t(nameKey(entry))}
          onSupport={onSupport}
          onDiscard={() => delivery.takeBack(entry)}
        />
      ))}
      {hasUnreadable && <Banner tone="warning" text={t('outbox:unreadable')} />}
    </>
  );
}

/** Everything that the captain has done for an order, with its time and how far it has got. */
export function EntriesCard({ entries }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  if (!entries.length) return null;
  return (
    <Card>
      <Text variant="strong">{t('entry.title')}</Text>
      {entries.map((entry) => (
        <ValueRow key={entry.id} label={t(nameKey(entry))} hint={format.time(entry.createdAt)}>
          <EntryPill state={entry.state} />
        </ValueRow>
      ))}
    </Card>
  );
}
