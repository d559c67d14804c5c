import { breakMinutesLeft } from '@sekka/core/rules/breaks.js';
import { useTranslation } from 'react-i18next';
import { StatTile, Text } from '../ui/index.js';

/** Set like the money beside it: a large figure and a quiet unit. */
export function BreakTile({ captain }) {
  const { t } = useTranslation('home');
  const count = breakMinutesLeft(captain);
  const value = (
    <Text variant="headline">
      {count}
      <Text dir={undefined} variant="label" color="quiet">
        {` ${t('break.unit', { count })}`}
      </Text>
    </Text>
  );
  return <StatTile icon="cafe" tone="info" label={t('break.tile')} value={value} />;
}
