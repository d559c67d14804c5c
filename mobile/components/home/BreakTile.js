import { breakMinutesLeft } from '@sekka/core/rules/breaks.js';
import { useTranslation } from 'react-i18next';
import { StatTile, Text } from '../ui/index.js';

/** Set like the money beside it: a large figure and a quiet unit. */
export function BreakTile({ captain }) {
  const { t } = useTranslation('home');
  const value = (
    <Text variant="headline">
      {breakMinutesLeft(captain)}
      <Text dir={undefined} variant="label" color="quiet">
        {` ${t('break.unit')}`}
      </Text>
    </Text>
  );
  return <StatTile icon="cafe" tone="info" label={t('break.tile')} value={value} />;
}
