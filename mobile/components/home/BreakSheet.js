import { BREAK_OPTIONS } from '@sekka/core/rules/shifts/breaks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { Button, ChoiceGroup, FieldError, Hint, Sheet } from '../ui/index.js';
import { BreakOption } from './BreakOption.js';

export function BreakSheet({ minutesLeft, onClose }) {
  const { t } = useTranslation('home');
  const [chosen, setChosen] = useState(BREAK_OPTIONS[0]);
  const start = useApiMutation('startBreak', { onSuccess: onClose });
  const fits = (minutes) => minutes <= minutesLeft;

  const footer = (
    <>
      <FieldError>{start.error?.message}</FieldError>
      <Button
        label={t('break.start')}
        disabled={!fits(chosen)}
        busy={start.isPending}
        onPress={() => start.mutate({ body: { minutes: chosen } })}
      />
    </>
  );

  return (
    <Sheet title={t('break.title')} hint={t('break.left', { count: minutesLeft })} footer={footer} onClose={onClose}>
      <ChoiceGroup label={t('break.length')}>
        {BREAK_OPTIONS.map((minutes) => (
          <BreakOption
            key={minutes}
            minutes={minutes}
            fits={fits(minutes)}
            selected={minutes === chosen}
            onPress={() => setChosen(minutes)}
          />
        ))}
      </ChoiceGroup>
      <Hint>{t(BREAK_OPTIONS.some(fits) ? 'break.how' : 'break.renews')}</Hint>
    </Sheet>
  );
}
