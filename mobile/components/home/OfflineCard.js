import { useTranslation } from 'react-i18next';
import { useGoOnline } from '../../hooks/home/useGoOnline.js';
import { GoOnlineDisc, RestingDisc } from './Discs.js';
import { WorkCardFrame } from './WorkCardFrame.js';

function situationOf({ status, trainingPassed }, hasNetwork) {
  if (status === 'suspended') return 'suspended';
  if (!trainingPassed) return 'untrained';
  return hasNetwork ? 'ready' : 'noNetwork';
}

export function OfflineCard({ captain, hasNetwork }) {
  const { t } = useTranslation('home');
  const goOnline = useGoOnline();
  const situation = situationOf(captain, hasNetwork);
  const toggle = (
    <GoOnlineDisc
      label={t('goOnline')}
      busy={goOnline.isPending}
      disabled={situation !== 'ready'}
      onPress={() => goOnline.mutate()}
    />
  );
  return (
    <WorkCardFrame
      status={t('status.offline')}
      centre={hasNetwork ? toggle : <RestingDisc icon="cloud-offline" color="outline" />}
      title={t(`offline.${situation}.title`)}
      text={t(`offline.${situation}.text`)}
    />
  );
}
