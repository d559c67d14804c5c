import { ActionIcon, Text, TextInput, VisuallyHidden } from '@mantine/core';
import { errorMessage } from '@sekka/core/contract/index.js';
import { parseAmount, toEgp } from '@sekka/core/rules/money.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline, IoTimeOutline } from 'react-icons/io5';
import { useFormat } from '../hooks/useFormat.js';
import { serverNow } from '../services/api.js';
import { mistyped } from '../utils/formErrors.js';
import { parseDate, parseDateTime, parseNumber, parseTime, writeDate, writeDateTime } from '../utils/typed.js';

/**
 * A text input whose value is what `read` makes of the text: null while it is empty, and `mistyped(problem)` while it
 * cannot be read, which a form then refuses. `echo` says in words how it was read.
 */
export function TypedField({ value, onChange, read, write = String, echo, problem, unit, description, ...props }) {
  const { i18n } = useTranslation();
  const [typed, setTyped] = useState(null);
  const isTyped = typed && JSON.stringify(typed.value) === JSON.stringify(value);
  const isRead = (value ?? '') !== '' && !value.mistyped;

  function type({ target: { value: text } }) {
    const next = text.trim() ? (read(text) ?? mistyped(problem)) : null;
    setTyped({ text, value: next });
    onChange(next);
  }

  const unitLabel = unit && (
    <Text size="xs" c="dimmed">
      {unit}
    </Text>
  );

  return (
    <TextInput
      autoComplete="off"
      value={isTyped ? typed.text : isRead ? write(value) : ''}
      onChange={type}
      description={echo && isRead ? echo(value) : description}
      rightSection={unitLabel}
      rightSectionWidth={unit && Math.max(44, 16 + unit.length * 8)}
      // Figures run left to right, at the side where the language starts.
      styles={{ input: { unicodeBidi: 'plaintext', textAlign: i18n.dir() === 'rtl' ? 'right' : 'left' } }}
      {...props}
    />
  );
}

/** Pounds. */
export function AmountField(props) {
  const { i18n } = useTranslation();
  function read(text) {
    const { piastres, error } = parseAmount(text);
    return error ? mistyped(errorMessage(error, i18n.language)) : toEgp(piastres);
  }
  return <TypedField inputMode="decimal" read={read} unit={useFormat().currency} {...props} />;
}

export function NumberField(props) {
  const { t } = useTranslation();
  return <TypedField inputMode="decimal" read={parseNumber} problem={t('form.number')} {...props} />;
}

/** A field whose value can be typed, or chosen in the browser's own picker of this `type`. */
function PickedField({ type, words, icon: Icon = IoCalendarOutline, ...props }) {
  const { t } = useTranslation();
  const picker = useRef(null);
  const pick = ({ target }) => props.onChange(props.read(target.value));
  const button = (
    <>
      <VisuallyHidden component="input" ref={picker} type={type} tabIndex={-1} aria-hidden onChange={pick} />
      <ActionIcon aria-label={t('form.pick')} disabled={props.disabled} onClick={() => picker.current.showPicker()}>
        <Icon size={18} />
      </ActionIcon>
    </>
  );
  const [placeholder, problem] = ['shape', 'problem'].map((key) => t(`form.${words}.${key}`));
  return <TypedField placeholder={placeholder} problem={problem} rightSection={button} {...props} />;
}

/** 'YYYY-MM-DD'. */
export const DateField = (props) => (
  <PickedField type="date" words="date" read={parseDate} write={writeDate} echo={useFormat().day} {...props} />
);

/** 'HH:MM'. */
export const TimeField = (props) => (
  <PickedField type="time" words="time" icon={IoTimeOutline} read={parseTime} {...props} />
);

/** An ISO instant, typed on Cairo's clock wherever the browser is. */
export function DateTimeField(props) {
  const { t } = useTranslation();
  const { calendar, dateTime } = useFormat();
  return (
    <PickedField
      type="datetime-local"
      words="dateTime"
      read={(text) => parseDateTime(text, calendar, serverNow())}
      write={(instant) => writeDateTime(instant, calendar)}
      echo={(instant) => t('form.inCairo', { time: dateTime(instant) })}
      {...props}
    />
  );
}
