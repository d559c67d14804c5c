import { BREAK_OPTIONS } from '@sekka/core/rules/breaks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { Button, ChoiceGroup, ChoiceRow, FieldError, Sheet, Text } from '../ui/index.js';

export function BreakSheet({ minutesLeft, onClose }) {
  const { t } = useTranslation('home');
  const format = useFormat();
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
          <ChoiceRow
            key={minutes}
            label={format.minutes(minutes)}
            selected={minutes === chosen && fits(minutes)}
            disabled={!fits(minutes)}
            trailing={
              !fits(minutes) && (
                <Text variant="caption" color="quiet">
                  {t('break.tooLong')}
                </Text>
              )
            }
            onPress={() => setChosen(minutes)}
          />
        ))}
      </ChoiceGroup>
      <Text variant="small" color="quiet">
        {t(BREAK_OPTIONS.some(fits) ? 'break.how' : 'break.renews')}
      </Text>
    </Sheet>
  );
}
