import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui/Dialog.js';
import { Button, Hint } from '../../components/ui/index.js';
import { useOpenStore } from '../../hooks/gate/useUpdate.js';
import { useHasNetwork } from '../../hooks/useAppData.js';

/** The alert cannot be closed. Only a delivery that is under way leads past it, or operations lowering the minimum. */
export function UpdateRequiredScreen({ onRetry, onFinishDelivery }) {
  const { t } = useTranslation('shell');
  const hasNetwork = useHasNetwork();
  const [storeFailed, setStoreFailed] = useState(false);
  const openStore = useOpenStore(() => setStoreFailed(true));
  const retry = useMutation({ mutationFn: onRetry });
  const needsDirections = !openStore || storeFailed;
  const check = () => retry.mutate();
  return (
    <Dialog
      icon="cloud-download"
      title={t('update.requiredTitle')}
      text={t(needsDirections ? 'update.findInStore' : 'update.requiredText')}
      confirmLabel={t(openStore ? 'update.now' : 'retry')}
      cancellable={Boolean(onFinishDelivery)}
      cancelLabel={t('finishDelivery')}
      onAnswer={(confirmed) => (confirmed ? (openStore ?? check)() : onFinishDelivery?.())}
    >
      {openStore && <Button pill variant="soft" label={t('retry')} busy={retry.isPending} onPress={check} />}
      <Hint role="status" align="center">
        {retry.isSuccess && t(hasNetwork ? 'update.stillRequired' : 'errors.offline')}
      </Hint>
    </Dialog>
  );
}
