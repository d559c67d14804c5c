import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAvailability, useHasNetwork } from '../../hooks/useAppData.js';
import { EntryBanner } from '../outbox/EntryBanner.js';
import { Banner } from '../ui/index.js';

/** Says how far an emergency alert has got. It says "sent" only once the server has confirmed it. */
export function AlertStatus({ entry, sentAt, hasOrder }) {
  const { t } = useTranslation('emergency');
  const format = useFormat();
  const hasNetwork = useHasNetwork();
  const isSharing = useAvailability() !== 'offline';
  const isLocated = useStore(useServices().location.store, ({ position, problem }) => Boolean(position) && !problem);
  const words = (state, values) => ({ title: t(`${state}.title`), text: t(`${state}.text`, values) });

  if (entry?.refusal) return <EntryBanner entry={entry} title={t('title')} />;
  if (entry?.state === 'sending' && hasNetwork) return <Banner tone="info" icon="radio" {...words('sending')} />;
  if (entry) return <Banner tone="warning" icon="cloud-offline" {...words('waiting')} />;
  if (sentAt) return <Banner tone="success" {...words('sent', { time: format.time(sentAt) })} />;
  if (!isSharing) return <Banner tone="neutral" icon="location-outline" text={t('carries.noPosition')} />;
  if (!isLocated) return <Banner tone="warning" icon="location-outline" text={t('carries.unsurePosition')} />;
  return <Banner tone="neutral" icon="location" text={t(hasOrder ? 'carries.order' : 'carries.position')} />;
}
