import { useTranslation } from 'react-i18next';
import { useAreas } from '../hooks/useAreas.js';
import { FilterSelect } from './FilterSelect.jsx';

/** Narrows a list to one area. Its `value` is the area's id, or null for all of them. */
export function AreaFilter(props) {
  const { t } = useTranslation();
  const { areas, areaName } = useAreas();
  const ids = areas.map(({ id }) => id);
  return <FilterSelect label={t('area')} all={t('anyArea')} values={ids} wordsOf={areaName} {...props} />;
}
