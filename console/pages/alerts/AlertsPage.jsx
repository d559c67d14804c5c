import { useTranslation } from 'react-i18next';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { EmptyState, LoadMore, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiQuery, usePagedQuery, useUrlParam } from '../../hooks/index.js';
import { AlertCard } from './AlertCard.jsx';

const LIVE = { refreshOn: ['alert'] };

/** The alert that a mail or the emergency bar linked to, which a colleague may have handled since. */
const LinkedAlert = ({ id }) => (
  <QueryView query={useApiQuery('opsGetAlert', { params: { id } }, LIVE)}>
    {(alert) => <AlertCard alert={alert} bd="2px solid var(--accent)" />}
  </QueryView>
);

export function Page() {
  const { t } = useTranslation('alerts');
  const [linkedId] = useUrlParam('id');
  const alerts = usePagedQuery('opsListAlerts', {}, LIVE);
  const others = alerts.items.filter(({ id }) => id !== linkedId);

  const allClear = (
    <Panel>
      <EmptyState icon={IoShieldCheckmarkOutline} tone="success" title={t('empty.title')} text={t('empty.text')} />
    </Panel>
  );

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      {linkedId && <LinkedAlert id={linkedId} />}
      <QueryView query={alerts}>
        {() => (alerts.items.length ? others.map((alert) => <AlertCard key={alert.id} alert={alert} />) : allClear)}
      </QueryView>
      <LoadMore query={alerts} />
    </>
  );
}
