import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui/Dialog.js';
import { useOpenStore } from '../../hooks/gate/useUpdate.js';

/** The alert cannot be closed. Only a delivery that is under way leads past it. */
export function UpdateRequiredScreen({ onRetry, onFinishDelivery }) {
  const { t } = useTranslation('shell');
  const [storeFailed, setStoreFailed] = useState(false);
  const openStore = useOpenStore(() => setStoreFailed(true));
  const needsDirections = !openStore || storeFailed;
  return (
    <Dialog
      icon="cloud-download"
      title={t('update.requiredTitle')}
      text={t(needsDirections ? 'update.findInStore' : 'update.requiredText')}
      confirmLabel={t(openStore ? 'update.now' : 'retry')}
      cancellable={Boolean(onFinishDelivery)}
      cancelLabel={t('finishDelivery')}
      onAnswer={(confirmed) => (confirmed ? (openStore ?? onRetry)() : onFinishDelivery?.())}
    />
  );
}
