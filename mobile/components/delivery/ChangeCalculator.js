import { errorMessage } from '@sekka/core/contract/app.js';
import { parseAmount, toEgp } from '@sekka/core/rules/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { changeDue, likelyPayments } from '../../services/delivery/cash.js';
import { Chips, Column, Field, Money, Row, Text } from '../ui/index.js';

const OTHER = 'other';

/** Works out the change from what the customer hands over. It changes nothing in the order. */
export function ChangeCalculator({ dueEgp }) {
  const { t, i18n } = useTranslation('delivery');
  const format = useFormat();
  const [choice, setChoice] = useState(null);
  const [text, setText] = useState('');

  const { piastres, error } = parseAmount(choice === OTHER ? text : String(choice ?? ''));
  const change = error ? null : changeDue(dueEgp, toEgp(piastres));
  const options = [
    ...likelyPayments(dueEgp).map((value) => ({ value, label: format.amount(value) })),
    { value: OTHER, label: t('change.other') },
  ];

  return (
    <Column gap="sm">
      <Text variant="label">{t('change.question')}</Text>
      <Chips label={t('change.question')} options={options} value={choice} onChange={setChoice} />
      {choice === OTHER && (
        <Field
          ltr
          autoFocus
          hideLabel
          label={t('change.handed')}
          prefix={format.currency}
          inputMode="decimal"
          value={text}
          error={text && error ? errorMessage(error, i18n.language) : undefined}
          onChangeText={setText}
        />
      )}
      {change !== null && (
        <Row wrap gap="xs" justify="space-between" aria-live="polite">
          <Text variant="strong">{t(change < 0 ? 'change.short' : 'change.due')}</Text>
          <Money egp={Math.abs(change)} color={change < 0 ? 'danger' : 'success'} />
        </Row>
      )}
    </Column>
  );
}
