import { errorMessage } from '@sekka/core/contract/app.js';
import { parseAmount, toEgp } from '@sekka/core/rules/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useConfig } from '../../hooks/useAppData.js';
import { Button, Field, Hint, MenuCard, MenuRow, Sheet, TextLink } from '../ui/index.js';

/** The most cash that the captain will pay a store from their own pocket. */
export function FrontLimit({ captain: { maxFrontEgp = null } }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const hint =
    maxFrontEgp === null
      ? t('front.none')
      : t(maxFrontEgp ? 'front.upTo' : 'front.nothing', { amount: format.money(maxFrontEgp) });
  return (
    <>
      <MenuCard>
        <MenuRow
          icon="storefront"
          tone="warning"
          label={t('front.title')}
          hint={hint}
          onPress={() => setIsOpen(true)}
        />
      </MenuCard>
      {isOpen && <FrontLimitSheet maxFrontEgp={maxFrontEgp} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function FrontLimitSheet({ maxFrontEgp, onClose }) {
  const { t, i18n } = useTranslation('home');
  const format = useFormat();
  const { shiftMinFrontEgp } = useConfig();
  const [typed, setTyped] = useState(String(maxFrontEgp ?? ''));
  const [isChecked, setIsChecked] = useState(false);
  const update = useApiMutation('updateMe', { onSuccess: onClose });
  const { piastres, error } = parseAmount(typed);

  function save() {
    setIsChecked(true);
    if (!error) update.mutate({ body: { maxFrontEgp: toEgp(piastres) } });
  }

  const footer = (
    <>
      <Button label={t('save')} busy={update.isPending} onPress={save} />
      {maxFrontEgp !== null && (
        <TextLink label={t('front.remove')} onPress={() => update.mutate({ body: { maxFrontEgp: null } })} />
      )}
    </>
  );

  return (
    <Sheet title={t('front.title')} hint={t('front.how')} footer={footer} onClose={onClose}>
      <Field
        ltr
        label={t('front.amount')}
        prefix={format.currency}
        inputMode="decimal"
        value={typed}
        error={isChecked && error ? errorMessage(error, i18n.language) : update.error?.message}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Hint>{t('front.inShift', { amount: format.money(shiftMinFrontEgp) })}</Hint>
    </Sheet>
  );
}
