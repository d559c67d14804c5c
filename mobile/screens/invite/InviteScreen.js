import { useTranslation } from 'react-i18next';
import { CodeCard } from '../../components/invite/CodeCard.js';
import { ReferralCard } from '../../components/invite/ReferralCard.js';
import { RewardsCard, TotalsCard } from '../../components/invite/RewardsCard.js';
import { Button, Column, EmptyState, Header, PagedList, Screen } from '../../components/ui/index.js';
import { useInviteCode, useReferrals } from '../../hooks/invite/useInvite.js';
import { useConfig } from '../../hooks/useAppData.js';

export function InviteScreen({ navigation }) {
  const { t } = useTranslation('invite');
  const config = useConfig();
  const { code, copy, share } = useInviteCode();
  const referrals = useReferrals();

  const summary = (
    <Column gap="gap">
      <CodeCard code={code} onCopy={copy} />
      <RewardsCard config={config} />
      {referrals.data && <TotalsCard totals={referrals.data.pages[0]} />}
    </Column>
  );

  return (
    <Screen
      scroll={false}
      header={<Header title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />}
      footer={<Button icon="share-social" label={t('shareCode')} onPress={share} />}
    >
      <PagedList
        query={referrals}
        header={summary}
        empty={<EmptyState compact icon="people" title={t('empty.title')} text={t('empty.text')} />}
        renderItem={({ item }) => <ReferralCard referral={item} />}
      />
    </Screen>
  );
}
