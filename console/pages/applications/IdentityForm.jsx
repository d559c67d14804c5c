import { Button, Text, TextInput } from '@mantine/core';
import { LICENCE } from '@sekka/core/rules/accounts/documents.js';
import { birthDateOf, parseNationalId } from '@sekka/core/rules/accounts/identity.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Form, LeaveGuard, Panel } from '../../components/index.js';
import { useApiForm, useFormat, useNow } from '../../hooks/index.js';

const valuesOf = ({ idExpiresOn, plate, licenceExpiresOn }) => ({
  nationalId: '',
  idExpiresOn,
  plate: plate ?? '',
  licenceExpiresOn,
});

function Fields({ application: { id, identity, documents }, onUnsaved, onSaved }) {
  const { t } = useTranslation('applications');
  const { calendar, fullDate } = useFormat();
  const today = calendar.dateOf(useNow(60));
  const initialValues = valuesOf(identity);
  const changedIn = (values) => Object.keys(values).filter((name) => values[name] !== initialValues[name]);
  const form = useApiForm('opsRecordIdentity', {
    request: { params: { id } },
    initialValues,
    toBody: (values) => Object.fromEntries(changedIn(values).map((name) => [name, values[name] || null])),
    done: t('identity.done'),
    onDone: onSaved,
  });

  const isUnsaved = changedIn(form.values).length > 0;
  useEffect(() => onUnsaved?.(isUnsaved), [isUnsaved, onUnsaved]);

  const number = parseNationalId(form.values.nationalId);
  const aboutNumber = identity.hasNationalId ? 'identity.recorded' : 'identity.notRecorded';
  const expiryInWords = (date) =>
    date < today ? (
      <Text span inherit c="danger" fw={700}>
        {t('statuses.lapsed')} · {fullDate(date)}
      </Text>
    ) : (
      fullDate(date)
    );
  const dateField = (name) => (
    <DateField label={t(`identity.${name}`)} echo={expiryInWords} {...form.getInputProps(name)} />
  );
  const save = (
    <Button type="submit" color="neutral" disabled={!isUnsaved} loading={form.busy}>
      {t('identity.save')}
    </Button>
  );

  return (
    <Panel title={t('identity.title')}>
      <Form form={form} footer={save} gap="sm">
        <TextInput
          label={t('identity.nationalId')}
          description={number ? t('identity.born', { date: fullDate(birthDateOf(number)) }) : t(aboutNumber)}
          placeholder={identity.hasNationalId ? '•'.repeat(14) : undefined}
          inputMode="numeric"
          autoComplete="off"
          dir="ltr"
          {...form.getInputProps('nationalId')}
        />
        {dateField('idExpiresOn')}
        {documents.some(({ kind, fileKey }) => kind === LICENCE && fileKey) && (
          <>
            <TextInput label={t('identity.plate')} autoComplete="off" dir="rtl" {...form.getInputProps('plate')} />
            {dateField('licenceExpiresOn')}
          </>
        )}
      </Form>
      <LeaveGuard when={isUnsaved} />
    </Panel>
  );
}

/**
 * What the reviewer reads from the photos. It starts afresh after each save, theirs or a colleague's, so that an ID
 * number does not stay on screen. `onUnsaved` hears whether something is typed and not yet saved.
 */
export function IdentityForm(props) {
  const [saves, setSaves] = useState(0);
  return (
    <Fields key={JSON.stringify([saves, props.application.identity])} onSaved={() => setSaves(saves + 1)} {...props} />
  );
}
