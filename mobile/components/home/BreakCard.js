import { minutesCharged } from '@sekka/core/rules/shifts/breaks.js';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useLive } from '../../hooks/useAppData.js';
import { Button } from '../ui/index.js';
import { BreakDial } from './BreakDial.js';
import { GoOfflineButton } from './GoOfflineButton.js';
import { WorkCardFrame } from './WorkCardFrame.js';

export function BreakCard({ hasNetwork }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const toast = useToast();
  const current = useLive((live) => live.break);
  // A break is charged to the day on which it began, so one that ends after midnight gives nothing back to today.
  const { dateOf } = format.calendar;
  const minutesReturned = (ended) =>
    dateOf(ended.startedAt) === dateOf(ended.endedAt) ? ended.plannedMin - minutesCharged(ended) : 0;
  const end = useApiMutation('endBreak', {
    onSuccess: (ended) => toast(t('break.returned', { count: minutesReturned(ended) })),
    onError: (error) => toast(error.message, { tone: 'danger' }),
  });

  const actions = (
    <>
      <Button compact grow label={t('break.end')} busy={end.isPending} onPress={() => end.mutate()} />
      <GoOfflineButton />
    </>
  );

  return (
    <WorkCardFrame
      figure={<BreakDial endsAt={current.endsAt} plannedMin={current.plannedMin} />}
      title={t('break.running')}
      text={t('break.backAt', { time: format.time(current.endsAt) })}
      actions={hasNetwork && actions}
    />
  );
}
