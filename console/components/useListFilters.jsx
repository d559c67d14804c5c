import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';
import { useUrlParam } from '../hooks/useUrlParam.js';
import { AreaFilter } from './AreaFilter.jsx';
import { FilterSelect } from './FilterSelect.jsx';
import { SearchField } from './SearchField.jsx';

/** A list's search, status and area, kept in the address: their values, their `controls`, and the state for `noMatch`. */
export function useListFilters(searchLabel, statusKind, statuses) {
  const { t } = useTranslation();
  const [search, setSearch] = useUrlParam('search');
  const [status, setStatus] = useUrlParam('status');
  const [areaId, setAreaId] = useUrlParam('area');

  const controls = (
    <>
      <SearchField label={searchLabel} defaultValue={search} onSearch={setSearch} />
      <FilterSelect
        label={t('status')}
        all={t('anyStatus')}
        values={statuses}
        wordsOf={(each) => t(`${statusKind}.${each}`)}
        value={status}
        onChange={setStatus}
      />
      <AreaFilter value={areaId} onChange={setAreaId} />
    </>
  );
  const noMatch = (search || status || areaId) && {
    icon: IoSearch,
    title: t('noMatch.title'),
    text: t('noMatch.text'),
  };
  return { search, status, areaId, controls, noMatch };
}
