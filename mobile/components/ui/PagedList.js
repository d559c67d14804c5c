import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Banner } from './Banner.js';
import { QueryState, SavedDataNotice } from './QueryView.js';
import { LoadingState } from './Skeleton.js';
import { usePullToRefresh } from './usePullToRefresh.js';

const asTheyCome = (items) => items;
const idOf = (row) => String(row.id);

export const loadMore = (query) =>
  query.hasNextPage && !query.isFetchNextPageError && !query.isFetchingNextPage && query.fetchNextPage();

/**
 * The pages of an infinite query, each `{ items }`, with every state of `QueryView`, for a `Screen` that does not scroll.
 * `toRows(items)` may add rows of its own, such as day titles. Other props go to FlashList.
 */
export function PagedList({ query, toRows = asTheyCome, header, empty, loading, onRefresh = query.refetch, ...list }) {
  const styles = useStyles();
  const pull = usePullToRefresh(onRefresh);
  const { data } = query;
  const rows = useMemo(() => (data ? toRows(data.pages.flatMap((page) => page.items)) : []), [data, toRows]);

  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={idOf}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // By default a new first row would arrive above the screen, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pull} refreshing={pull.refreshing && !query.isPaused} />}
      onEndReached={() => loadMore(query)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          <SavedDataNotice query={query} style={styles.above} />
          {header && <View style={styles.above}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        <View style={!header && !query.isLoading && styles.lowered}>
          {data ? empty : <QueryState query={query} loading={loading} />}
        </View>
      }
      ListFooterComponent={<NextPage query={query} />}
      {...list}
    />
  );
}

function Gap() {
  return <View style={useStyles().below} />;
}

export function NextPage({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (query.isFetchingNextPage) {
    return (
      <View style={styles.below}>
        <LoadingState cards={1} />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  const action = { label: t('retry'), onPress: () => query.fetchNextPage() };
  return <Banner tone="warning" text={t('moreFailed')} action={action} style={styles.below} />;
}

const useStyles = makeStyles(({ space }) => ({
  content: { padding: space.lg, paddingBottom: space.xxxl },
  above: { gap: space.gap, marginBottom: space.gap },
  below: { marginTop: space.gap },
  lowered: { paddingTop: space.xxxl },
}));
