import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { Banner } from './Banner.js';
import { LoadingState } from './Skeleton.js';
import { ErrorState, NoNetworkState } from './States.js';

const isPaused = (query) => query.fetchStatus === 'paused';

/** Marks a query's data, with its time, while it cannot be brought up to date. Otherwise it draws nothing. */
export function SavedDataNotice({ query, style }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const behind = isPaused(query) || (query.isError && !query.isFetchNextPageError);
  if (!behind || !query.dataUpdatedAt) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      text={t('savedData', { time: format.dateTime(clock.fromPhoneTime(query.dataUpdatedAt), clock.now()) })}
      action={isPaused(query) ? undefined : { label: t('refresh'), onPress: () => query.refetch() }}
      style={style}
    />
  );
}

/** Why a query has no data to show yet. */
export function QueryState({ query, loading, compact }) {
  if (isPaused(query)) return <NoNetworkState compact={compact} onRetry={query.refetch} />;
  if (query.isError) return <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
  return loading ?? <LoadingState cards={compact ? 1 : 3} />;
}

const hasNothing = (data) => data === null || (data.items ?? data).length === 0;

/** Calls `children(data)` once a TanStack query has data. Until then it shows loading, no network or the error. */
export function QueryView({ query, empty, isEmpty = hasNothing, loading, compact, children }) {
  if (query.data === undefined) return <QueryState query={query} loading={loading} compact={compact} />;
  return (
    <>
      <SavedDataNotice query={query} />
      {empty && isEmpty(query.data) ? empty : children(query.data)}
    </>
  );
}
