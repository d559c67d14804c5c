import { useTranslation } from 'react-i18next';
import { ActiveOrderCard } from '../../components/delivery/ActiveOrderCard.js';
import { DocumentsBanner } from '../../components/documents/DocumentsBanner.js';
import { EmergencyButton } from '../../components/emergency/EmergencyButton.js';
import { BreakCard } from '../../components/home/BreakCard.js';
import { BreakTile } from '../../components/home/BreakTile.js';
import { BusierArea } from '../../components/home/BusierArea.js';
import { FrontLimit } from '../../components/home/FrontLimit.js';
import { GreetingCapsule } from '../../components/home/GreetingCapsule.js';
import { LocationProblem } from '../../components/home/LocationProblem.js';
import { OfflineCard } from '../../components/home/OfflineCard.js';
import { OnlineCard } from '../../components/home/OnlineCard.js';
import { SavedDataLine } from '../../components/home/SavedDataLine.js';
import { TrainingBanner } from '../../components/home/TrainingBanner.js';
import { InboxCapsule } from '../../components/inbox/InboxCapsule.js';
import { PhoneCheckBanner } from '../../components/phoneCheck/PhoneCheckBanner.js';
import { PromotionsCarousel } from '../../components/promotions/PromotionsCarousel.js';
import { NextShift, PresentShifts } from '../../components/shifts/NextShift.js';
import { Banner, Row, Screen } from '../../components/ui/index.js';
import { CashLimitWarning } from '../../components/wallet/CashLimit.js';
import { TodayEarningsTile } from '../../components/wallet/TodayEarningsTile.js';
import { useExitGuard } from '../../hooks/home/useExitGuard.js';
import { useHomeRefresh } from '../../hooks/home/useHomeRefresh.js';
import { useDueBooking } from '../../hooks/shifts/useBookings.js';
import { useAvailability, useCaptain, useHasNetwork } from '../../hooks/useAppData.js';

const WORK_CARDS = { offline: OfflineCard, online: OnlineCard, on_break: BreakCard };

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const captain = useCaptain();
  const availability = useAvailability();
  const hasNetwork = useHasNetwork();
  const refresh = useHomeRefresh();
  const isShiftDue = Boolean(useDueBooking());
  const WorkCard = WORK_CARDS[availability];
  useExitGuard(['online', 'on_break'].includes(availability));

  return (
    <Screen inTabs onRefresh={refresh}>
      <Row gap="sm" justify="space-between">
        <GreetingCapsule captain={captain} onPress={() => navigation.navigate('AreaPicker')} />
        <Row gap="sm">
          <EmergencyButton />
          <InboxCapsule />
        </Row>
      </Row>
      {captain.status === 'suspended' && (
        <Banner
          tone="danger"
          title={t('suspended.title')}
          text={captain.statusReason}
          action={{ label: t('suspended.contact'), onPress: () => navigation.navigate('Chat') }}
        />
      )}
      {!captain.trainingPassed && <TrainingBanner onPress={() => navigation.navigate('Training')} />}
      {availability !== 'online' && <LocationProblem />}
      <ActiveOrderCard />
      {WorkCard && <WorkCard captain={captain} hasNetwork={hasNetwork} />}
      {isShiftDue && <PresentShifts />}
      <CashLimitWarning />
      <PhoneCheckBanner />
      {!isShiftDue && <PresentShifts />}
      {['offline', 'online'].includes(availability) && <BusierArea captain={captain} />}
      <DocumentsBanner />
      <SavedDataLine />
      <Row gap="gap" align="stretch">
        <TodayEarningsTile onPress={() => navigation.navigate('Trips')} />
        <BreakTile captain={captain} />
      </Row>
      <NextShift />
      <FrontLimit captain={captain} />
      <PromotionsCarousel />
    </Screen>
  );
}
