import { Anchor, Text } from '@mantine/core';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../hooks/index.js';
import { mapLink, writePlace } from '../../utils/places.js';

/** In this time a captain can ride out of sight of the place. */
const OLD_MINUTES = 2;

/** Where a captain who needs help was last seen, and how long ago. */
export function LastPosition({ position, at }) {
  const { t } = useTranslation('alerts');
  const { duration, ltr } = useFormat();
  const minutes = Math.floor((useNow() - Date.parse(at)) / MINUTE);
  return (
    <div>
      <Anchor href={mapLink(position)} target="_blank" rel="noreferrer" size="sm">
        {t('place', { place: ltr(writePlace(position)) })}
      </Anchor>
      {minutes >= OLD_MINUTES && (
        <Text size="sm" fw={700} c="warning">
          {t('oldPlace', { time: duration(minutes) })}
        </Text>
      )}
    </div>
  );
}
