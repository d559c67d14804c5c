import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { HOUR } from '@sekka/core/rules/time.js';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FormDialog, Panel } from '../../components/index.js';
import { useApiMutation, useFormat, useNow } from '../../hooks/index.js';

export function Maintenance({ settings: { maintenance, maintenanceUntil } }) {
  const { t } = useTranslation('settings', { keyPrefix: 'maintenance' });
  const { dateTime } = useFormat();
  const now = useNow();
  const [planning, plan] = useDisclosure();
  const end = useApiMutation('opsUpdateSettings', { done: t('ended') });
  const planLabel = t(maintenance ? 'move' : 'start');
  const inAnHour = roundToNearestMinutes(now + HOUR, { nearestTo: 15, roundingMethod: 'ceil' }).toISOString();
  const state = maintenanceUntil ? t('until', { time: dateTime(maintenanceUntil, now) }) : t('on');

  const actions = (
    <>
      <Button variant="default" onClick={plan.open}>
        {planLabel}
      </Button>
      {maintenance && (
        <Button
          loading={end.isPending}
          onClick={() => end.mutate({ body: { maintenance: false, maintenanceUntil: null } })}
        >
          {t('end')}
        </Button>
      )}
    </>
  );

  return (
    <>
      <Panel title={t('title')} hint={maintenance ? state : t('off')} actions={actions} />
      {planning && (
        <FormDialog
          route="opsUpdateSettings"
          tone="danger"
          title={planLabel}
          hint={t('hint')}
          submitLabel={planLabel}
          initialValues={{ maintenance: true, maintenanceUntil: inAnHour }}
          validate={(values) => ({ maintenanceUntil: !(Date.parse(values.maintenanceUntil) > now) && t('past') })}
          onClose={plan.close}
        >
          {(form) => <DateTimeField label={t('back')} {...form.getInputProps('maintenanceUntil')} />}
        </FormDialog>
      )}
    </>
  );
}
