import { Select } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAreas } from '../hooks/useAreas.js';
import { useFormat } from '../hooks/useFormat.js';

/** Mantine's Select over the areas, grouped by governorate. */
export function AreaSelect({ openOnly, ...props }) {
  const { t } = useTranslation();
  const { localized } = useFormat();
  const { areas, governorates } = useAreas();
  const groups = governorates.map((governorate) => ({
    group: localized(governorate),
    items: areas
      .filter((area) => area.governorateId === governorate.id && (area.open || !openOnly))
      .map((area) => ({ value: area.id, label: localized(area) })),
  }));
  return <Select searchable aria-label={t('area')} nothingFoundMessage={t('noMatch.title')} data={groups} {...props} />;
}
