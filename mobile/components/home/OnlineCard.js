import { breakMinutesLeft } from '@sekka/core/rules/breaks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useHasOrder, useLive } from '../../hooks/useAppData.js';
import { Button } from '../ui/index.js';
import { BreakSheet } from './BreakSheet.js';
import { Beacon, RestingDisc } from './Discs.js';
import { GoOfflineButton } from './GoOfflineButton.js';
import { WorkCardFrame } from './WorkCardFrame.js';

const OBSTACLE_ICONS = {
  noNetwork: 'cloud-offline',
  noPosition: 'location-outline',
  connecting: 'sync',
  uploading: 'cloud-upload',
};

/** The card says that it is looking for orders only while an offer could really arrive. */
function useObstacle(hasNetwork) {
  const { location, realtime } = useServices();
  const isConnected = useStore(realtime.store, (state) => state.connected);
  const isUnseen = useStore(location.store, ({ problem }) => problem !== null && problem !== 'approximate');
  const hasUnsentOrder = useHasOrder();
  if (!hasNetwork) return 'noNetwork';
  if (hasUnsentOrder) return 'uploading';
  if (isUnseen) return 'noPosition';
  return isConnected ? null : 'connecting';
}

export function OnlineCard({ captain, hasNetwork }) {
  const { t } = useTranslation('home');
  const obstacle = useObstacle(hasNetwork);
  const hasOffer = useLive((live) => live.offer !== null);
  const [isChoosingBreak, setIsChoosingBreak] = useState(false);
  if (hasOffer && isChoosingBreak) setIsChoosingBreak(false);

  const actions = (
    <>
      <Button compact grow icon="cafe" label={t('break.open')} onPress={() => setIsChoosingBreak(true)} />
      <GoOfflineButton />
    </>
  );

  return (
    <>
      <WorkCardFrame
        isLive
        status={t('status.online')}
        centre={obstacle ? <RestingDisc icon={OBSTACLE_ICONS[obstacle]} color="warning" /> : <Beacon />}
        title={t(`online.${obstacle ?? 'looking'}.title`)}
        text={t(`online.${obstacle ?? 'looking'}.text`)}
        actions={hasNetwork && actions}
      />
      {isChoosingBreak && (
        <BreakSheet minutesLeft={breakMinutesLeft(captain)} onClose={() => setIsChoosingBreak(false)} />
      )}
    </>
  );
}
