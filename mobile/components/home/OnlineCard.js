import { breakMinutesLeft } from '@sekka/core/rules/shifts/breaks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useOwnArea } from '../../hooks/areas/useOwnArea.js';
import { useObstacle } from '../../hooks/home/useObstacle.js';
import { useIsOnShift } from '../../hooks/shifts/useBookings.js';
import { useConfig, useLive } from '../../hooks/useAppData.js';
import { Button, IconTile } from '../ui/index.js';
import { AreaPlan } from './AreaPlan.js';
import { BreakSheet } from './BreakSheet.js';
import { GoOfflineButton } from './GoOfflineButton.js';
import { WorkCardFrame } from './WorkCardFrame.js';

function useLookingText({ maxFrontEgp }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { shiftMinFrontEgp } = useConfig();
  const leastEgp = useIsOnShift() ? shiftMinFrontEgp : 0;
  if (maxFrontEgp == null) return t('online.looking.text');
  const egp = Math.max(maxFrontEgp, leastEgp);
  return t(egp ? 'online.looking.upTo' : 'online.looking.prepaid', { amount: format.money(egp) });
}

/** It says that it is looking for orders only while an offer could really arrive. */
export function OnlineCard({ captain, hasNetwork }) {
  const { t } = useTranslation('home');
  const area = useOwnArea();
  const obstacle = useObstacle(captain, area);
  const lookingText = useLookingText(captain);
  const hasOffer = useLive((live) => live.offer !== null);
  const [isChoosingBreak, setIsChoosingBreak] = useState(false);
  if (hasOffer && isChoosingBreak) setIsChoosingBreak(false);

  const remedy = obstacle?.action && <Button compact {...obstacle.action} />;
  const actions = (
    <>
      <Button
        compact
        grow
        variant={remedy ? 'quiet' : 'accent'}
        icon="cafe"
        label={t('break.open')}
        onPress={() => setIsChoosingBreak(true)}
      />
      <GoOfflineButton />
    </>
  );

  return (
    <>
      <WorkCardFrame
        isLive
        status={t('status.online')}
        figure={
          obstacle ? (
            <IconTile round tone="warning" icon={obstacle.icon} />
          ) : (
            area?.polygon && <AreaPlan polygon={area.polygon} />
          )
        }
        title={obstacle?.title ?? t('online.looking.title')}
        text={obstacle?.text ?? lookingText}
        remedy={remedy}
        actions={hasNetwork && actions}
      />
      {isChoosingBreak && (
        <BreakSheet minutesLeft={breakMinutesLeft(captain)} onClose={() => setIsChoosingBreak(false)} />
      )}
    </>
  );
}
