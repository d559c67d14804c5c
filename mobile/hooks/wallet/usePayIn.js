import { errorMessage } from '@sekka/core/contract/app.js';
import { PayInInput } from '@sekka/core/contract/payIns.js';
import { parseAmount, toEgp } from '@sekka/core/rules/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useSave } from '../outbox/useSave.js';
import { usePhoto } from '../usePhoto.js';

/** The name under which the typed amount and the photo are kept until they are sent. */
export const PAY_IN_DRAFT = 'payIn';

function readAmount(text) {
  if (!text.trim()) return { error: 'required' };
  const { piastres, error } = parseAmount(text);
  const amountEgp = PayInInput.shape.amountEgp.safeParse(toEgp(piastres)).data;
  return amountEgp ? { amountEgp } : { error: error ?? 'invalid_amount' };
}

/** The form on which a captain says what they paid in. It works with no signal. */
export function usePayInForm(onSaved) {
  const { t, i18n } = useTranslation('wallet');
  const { adapters, drafts, outbox } = useServices();
  const save = useSave();
  const photo = usePhoto(PAY_IN_DRAFT);
  const [text, setText] = useState(() => drafts.get(PAY_IN_DRAFT) ?? '');
  const [stage, setStage] = useState('typing');
  const { amountEgp, error } = readAmount(text);

  function type(typed) {
    setText(typed);
    drafts.set(PAY_IN_DRAFT, typed);
  }

  async function send() {
    if (error || !photo.draft) return setStage('tried');
    setStage('saving');
    const saving = outbox.add({
      lane: `payIn:${adapters.newId()}`,
      route: 'sendPayIn',
      request: { body: { amountEgp } },
      photo: { uri: photo.draft.uri, field: 'photoKey' },
    });
    if (await save(saving)) {
      type('');
      await photo.discard();
      onSaved();
    }
    setStage('typing');
  }

  const wasTried = stage === 'tried';
  return {
    photo,
    send,
    isSaving: stage === 'saving',
    amount: { value: text, onChangeText: type, error: wasTried && error && errorMessage(error, i18n.language) },
    photoError: wasTried && !photo.draft && !photo.isTaking && t('payIn.noPhoto'),
  };
}

/** Pay-ins that are still on the phone. */
export function useQueuedPayIns() {
  const entries = useStore(useServices().outbox.store, (state) => state.entries);
  return entries.filter(({ route }) => route === 'sendPayIn');
}
