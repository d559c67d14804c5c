import { useTranslation } from 'react-i18next';
import { AccountHero } from '../../components/account/AccountHero.js';
import { DeletionCard } from '../../components/account/DeletionCard.js';
import { IdentityCard } from '../../components/account/IdentityCard.js';
import { WeekTiles } from '../../components/account/WeekTiles.js';
import { DocumentsBanner } from '../../components/documents/DocumentsBanner.js';
import { Banner, MenuCard, MenuRow, Screen, TextLink } from '../../components/ui/index.js';
import { useSignOut } from '../../hooks/account/useSignOut.js';
import { useUnread } from '../../hooks/inbox/useUnread.js';
import { useNewTerms } from '../../hooks/signup/useNewTerms.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { useAreaName } from '../../hooks/useAreaName.js';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const captain = useCaptain();
  const areaName = useAreaName(captain.areaId);
  const unread = useUnread();
  const newTerms = useNewTerms();
  const signOut = useSignOut();
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen inTabs header={<AccountHero onOpenSettings={open('Settings')} />}>
      <IdentityCard captain={captain} />
      {captain.status === 'suspended' && (
        <Banner tone="danger" title={t('home:suspended.title')} text={captain.statusReason} />
      )}
      <DocumentsBanner />
      {captain.deletionRequestedAt && <DeletionCard />}
      <WeekTiles onPress={open('Trips')} />
      <MenuCard title={t('money')}>
        <MenuRow icon="receipt" label={t('trips:title')} onPress={open('Trips')} />
        <MenuRow icon="card" label={t('transfers:method.title')} onPress={open('PayoutMethod')} />
        <MenuRow icon="gift" label={t('invite:title')} onPress={open('Invite')} />
      </MenuCard>
      <MenuCard title={t('work')}>
        <MenuRow icon="location" label={t('area')} hint={areaName} onPress={open('AreaPicker')} />
        <MenuRow icon="ribbon" label={t('record:title')} onPress={open('Record')} />
        <MenuRow icon="school" label={t('training:title')} onPress={open('Training')} />
        <MenuRow icon="id-card" label={t('documents:title')} onPress={open('Documents')} />
        <MenuRow icon="phone-portrait" label={t('phoneCheck:title')} onPress={open('PhoneCheck')} />
      </MenuCard>
      <MenuCard title={t('help')}>
        <MenuRow icon="notifications" label={t('inbox:title')} count={unread.notifications} onPress={open('Inbox')} />
        <MenuRow icon="headset" label={t('support')} count={unread.chat} onPress={open('Chat')} />
        <MenuRow icon="document-text" label={t('terms')} hint={newTerms && t('newTerms')} onPress={open('Terms')} />
      </MenuCard>
      <TextLink icon="log-out-outline" color="danger" label={t('settings:signOut.open')} onPress={signOut} />
    </Screen>
  );
}
