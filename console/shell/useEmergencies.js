import { EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';
import { useApiQuery } from '../hooks/useApiQuery.js';

/** The open emergencies and accidents, newest first. */
export function useEmergencies() {
  const { data } = useApiQuery('opsListAlerts', {}, { refreshOn: ['alert'] });
  return (data?.items ?? [])
    .filter(({ kind }) => EMERGENCY_KINDS.includes(kind))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
