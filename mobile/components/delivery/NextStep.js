import { expectedCashEgp, needsPhoto } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoto } from '../../hooks/usePhoto.js';
import { asLastSeen, photoPurpose } from '../../services/delivery/index.js';
import { Button, FieldError } from '../ui/index.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { TapGuard } from './TapGuard.js';

/** The photo alone completes a pickup. A step with cash, and a photo kept from before a restart, are confirmed first. */
function PhotoStep({ order, status, firstButton, onStep }) {
  const { t } = useTranslation('delivery');
  const photo = usePhoto(photoPurpose(order, status));
  const [isConfirming, setIsConfirming] = useState(Boolean(photo.draft));
  const [lack, setLack] = useState(photo.wasInterrupted ? 'lost' : null);

  async function complete({ uri }, cash) {
    setIsConfirming(false);
    if (await onStep({ status, photoUri: uri, ...cash })) photo.discard();
  }

  async function takePhoto() {
    setIsConfirming(false);
    setLack(null);
    const taken = await photo.take();
    if (taken && expectedCashEgp(order, status) === null) await complete(taken);
    else if (taken || photo.draft) setIsConfirming(true);
    else setLack('needed');
  }

  return (
    <>
      {lack && !photo.draft && <FieldError>{t(`photo.${lack}`)}</FieldError>}
      {firstButton || (
        <TapGuard>
          {photo.draft ? (
            <Button icon="image" label={t('photo.review')} onPress={() => setIsConfirming(true)} />
          ) : (
            <Button icon="camera" label={t(`next.${status}`)} busy={photo.isTaking} onPress={takePhoto} />
          )}
        </TapGuard>
      )}
      <ConfirmSheet
        order={asLastSeen(order)}
        status={status}
        photoUri={photo.draft?.uri}
        visible={isConfirming}
        onRetake={takePhoto}
        onConfirm={(cash) => complete(photo.draft, cash)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/**
 * The pinned button that takes the order to `status`. Key it by that status, so that each step has its own guard.
 * A `firstButton` takes its place for as long as it is given, but leaves an open confirmation as it is.
 */
export function NextStep(props) {
  const { t } = useTranslation('delivery');
  const { status, firstButton, onStep } = props;
  if (needsPhoto(status)) return <PhotoStep {...props} />;
  if (firstButton) return firstButton;
  return (
    <TapGuard>
      <Button icon="location" label={t(`next.${status}`)} onPress={() => onStep({ status })} />
    </TapGuard>
  );
}
