import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Card, CardHeading, Row, StatTile, TotalRow } from '../ui/index.js';

export const INVITEE_LOOKS = {
  captain: { icon: 'bicycle', tone: 'accent' },
  partner: { icon: 'storefront', tone: 'info' },
};

/** What each kind of invite pays, and when. */
export function RewardsCard({ config }) {
  const { t } = useTranslation('invite');
  const format = useFormat();
  return (
    <Card>
      {Object.entries(INVITEE_LOOKS).map(([type, look]) => (
        <CardHeading
          key={type}
          {...look}
          title={t(`${type}.reward`, { amount: format.money(config[`${type}RewardEgp`]) })}
          meta={t(`${type}.when`)}
        />
      ))}
    </Card>
  );
}

export function TotalsCard({ totals }) {
  const { t } = useTranslation('invite');
  const format = useFormat();
  return (
    <Card>
      <Row align="stretch">
        <StatTile flat tone="accent" label={t('captain.invited')} value={format.number(totals.captainsCount)} />
        <StatTile flat tone="info" label={t('partner.invited')} value={format.number(totals.partnersCount)} />
      </Row>
      <TotalRow label={t('earned')} egp={totals.earnedEgp} />
    </Card>
  );
}
