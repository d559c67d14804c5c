import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { EmptyState, SectionTitle } from '../ui/index.js';
import { AreaRow } from './AreaRow.js';

export function AreaList({ rows, demand, shortages, header, selectedId, pendingId, onChoose }) {
  const { t } = useTranslation('areas');
  const format = useFormat();
  const styles = useStyles();

  function renderItem({ item: { type, place } }) {
    if (type === 'heading') {
      return <SectionTitle title={place ? format.localized(place) : t('unserved')} style={styles.heading} />;
    }
    const shortage = shortages.find(({ areaId }) => areaId === place.id);
    const state = {
      demand: demand?.[place.id],
      shortage,
      selected: place.id === selectedId,
      isPending: place.id === pendingId,
    };
    return <AreaRow place={place} {...state} style={styles.row} onPress={() => onChoose(place)} />;
  }

  return (
    <FlashList
      tabIndex={0}
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState compact icon="search" title={t('noMatch.title')} text={t('noMatch.text')} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingHorizontal: space.xl, paddingBottom: space.xxl },
  heading: { paddingTop: space.lg },
  row: { marginTop: space.sm },
}));
