import { Anchor, Text } from '@mantine/core';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat, useNow } from '../hooks/useFormat.js';
import { serverNow } from '../services/api.js';
import classes from './parts.module.css';

/** What a person wrote: it keeps its own direction and its line breaks. */
export const UserText = ({ children }) => children && <bdi className={classes.userText}>{children}</bdi>;

export const Money = ({ egp, signed, ...props }) => (
  <Text span inherit fw={700} c={signed && egp > 0 ? 'success' : undefined} {...props}>
    {useFormat().money(egp, { signed })}
  </Text>
);

export const When = ({ at }) => <time dateTime={at}>{useFormat().dateTime(at, serverNow())}</time>;

/** How long ago, counting on by itself. */
export function Ago({ at }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const minutes = Math.floor((useNow() - Date.parse(at)) / MINUTE);
  return <time dateTime={at}>{minutes < 1 ? t('justNow') : t('ago', { time: duration(minutes) })}</time>;
}

export const Phone = ({ number }) => (
  <Anchor href={`tel:${number}`} inherit c="inherit" fw="inherit">
    {useFormat().phone(number)}
  </Anchor>
);

export function CaptainLink({ id, name }) {
  const { t } = useTranslation();
  return (
    <Anchor component={Link} to={`/captains/${id}`} inherit>
      <UserText>{name ?? t('unnamed')}</UserText>
    </Anchor>
  );
}

/** Labelled values, one `Fact` to a row. A fact with nothing to say is left out. */
export const Facts = ({ children }) => <dl className={classes.facts}>{children}</dl>;

export const Fact = ({ label, children }) =>
  (children || children === 0) && (
    <div className={classes.fact}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
