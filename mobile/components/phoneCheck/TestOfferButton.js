import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { Button, Hint } from '../ui/index.js';

export function TestOfferButton() {
  const { t } = useTranslation('phoneCheck');
  const { phoneCheck } = useServices();
  const ringing = useStore(phoneCheck.store, (state) => state.ringing);
  useEffect(() => phoneCheck.stopTest, [phoneCheck]);

  return (
    <>
      <Hint role="status" align="center">
        {ringing && t(`test.${ringing}`)}
      </Hint>
      <Button
        variant="second"
        icon={ringing ? 'stop' : 'volume-high'}
        label={t(ringing ? 'test.stop' : 'test.ring')}
        onPress={ringing ? phoneCheck.stopTest : phoneCheck.ringTest}
      />
    </>
  );
}
