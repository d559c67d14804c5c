import { Alert, Button, Skeleton, Stack, Text, ThemeIcon } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoCloudOfflineOutline, IoFileTrayOutline } from 'react-icons/io5';

/** The children are the way forward, such as a button. */
export const EmptyState = ({ icon: Icon = IoFileTrayOutline, tone = 'accent', title, text, children }) => (
  <Stack align="center" gap={4} py="xl" px="md" ta="center">
    <ThemeIcon variant="light" color={tone} size={72} radius={36} mb="xs">
      <Icon size={32} />
    </ThemeIcon>
    <Text fw={800}>{title}</Text>
    <Text c="dimmed" size="sm" maw={420} mb="xs">
      {text}
    </Text>
    {children}
  </Stack>
);

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const icon = error.offline ? IoCloudOfflineOutline : IoAlertCircleOutline;
  return (
    <EmptyState icon={icon} tone="danger" title={t('failed')} text={error.code ? error.message : t('crash.text')}>
      <Button color="neutral" onClick={() => onRetry()}>
        {t('retry')}
      </Button>
    </EmptyState>
  );
}

export function LoadingState({ rows = 4 }) {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('loading')} gap="xs">
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} height={44} radius="md" />
      ))}
    </Stack>
  );
}

/** A query's loading and error states. Its child is `(data) => ...`, and data that could not be renewed says so. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
  }
  return (
    <>
      {query.error && <Alert color="warning" title={t('outOfDate')} p="xs" />}
      {children(query.data)}
    </>
  );
}

/** The button under a paged list, while it has more. */
export function LoadMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button variant="default" mx="auto" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
      {t('more')}
    </Button>
  );
}
