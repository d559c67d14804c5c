import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Card, CardHeading } from '../ui/index.js';
import { TRANSFER_TONES, TransferFacts, TransferPill } from './TransferFacts.js';

const ICONS = { weekly: 'calendar', next_day: 'flash' };

export function TransferCard({ transfer, today, onFix }) {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  return (
    <Card>
      <CardHeading
        icon={ICONS[transfer.kind]}
        tone={TRANSFER_TONES[transfer.status]}
        title={t(`kind.${transfer.kind}`)}
        meta={format.day(transfer.requestedAt, today)}
        trailing={<TransferPill status={transfer.status} />}
      />
      <TransferFacts transfer={transfer} today={today} onFix={onFix} />
    </Card>
  );
}
