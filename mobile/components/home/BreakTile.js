import { breakMinutesLeft } from '@sekka/core/rules/shifts/breaks.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { StatTile, Text } from '../ui/index.js';

/** Set like the money beside it: a large figure and a quiet unit. */
export function BreakTile({ captain }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const minutes = breakMinutesLeft(captain);
  // Arabic says one and two minutes in a word, which then stands as the figure.
  const [figure, unit = ''] = minutes ? format.minutes(minutes).split(/\s/) : [t('break.spent')];
  const value = (
    <Text variant="headline">
      {figure}
      <Text dir={undefined} variant="label" color="quiet">
        {` ${unit}`}
      </Text>
    </Text>
  );
  return <StatTile icon="cafe" tone="info" label={t(minutes ? 'break.tile' : 'break.today')} value={value} />;
}
