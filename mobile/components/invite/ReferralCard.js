import { maskAccount } from '@sekka/core/rules/wallet/payoutAccounts.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Card, CardHeading, Money, Pill } from '../ui/index.js';
import { INVITEE_LOOKS } from './RewardsCard.js';

export function ReferralCard({ referral: { inviteeType, inviteePhone, status, rewardEgp, createdAt } }) {
  const { t } = useTranslation('invite');
  const format = useFormat();
  return (
    <Card>
      <CardHeading
        {...INVITEE_LOOKS[inviteeType]}
        title={inviteePhone ? format.ltr(maskAccount(inviteePhone)) : t('erased')}
        meta={`${t(`${inviteeType}.name`)} · ${format.date(createdAt)}`}
        trailing={
          status === 'rewarded' ? <Money signed egp={rewardEgp} /> : <Pill tone="warning" label={t('pending')} />
        }
      />
    </Card>
  );
}
