import { Button } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoCompassOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Link, Navigate } from 'react-router';
import { EmptyState, LoadingState } from '../components/States.jsx';
import { useStaff } from '../hooks/useStaff.js';
import { pages } from './pages.js';
import { useEmergencies } from './useEmergencies.js';

function DeadEnd({ icon, words }) {
  const { t } = useTranslation('shell');
  return (
    <EmptyState icon={icon} title={t(`${words}.title`)} text={t(`${words}.text`)}>
      <Button component={Link} to="/" color="neutral">
        {t('toStart')}
      </Button>
    </EmptyState>
  );
}

export const NoSuchPage = () => <DeadEnd icon={IoCompassOutline} words="noSuchPage" />;

export function Page({ page: { name, needs, Content } }) {
  const { t } = useTranslation(name);
  const [emergency] = useEmergencies();
  useDocumentTitle(`${emergency ? t(`alerts:kinds.${emergency.kind}.title`) : t('title')} · ${t('appName')}`);
  if (!useStaff().can(needs)) return <DeadEnd icon={IoLockClosedOutline} words="notAllowed" />;
  return (
    <Suspense fallback={<LoadingState />}>
      <Content />
    </Suspense>
  );
}

/** Each role starts on its own work, or else on the first page that it may open. */
export function Landing() {
  const { can, role } = useStaff();
  const allowed = pages.filter(({ needs }) => can(needs));
  const own = role === 'finance' && allowed.find(({ group }) => group === 'money');
  return allowed.length ? <Navigate to={(own || allowed[0]).name} replace /> : <NoSuchPage />;
}

/** Shown when a page throws. That also happens after an upgrade, when the page's old script is no longer served. */
export function Crash() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={IoAlertCircleOutline} tone="danger" title={t('crash.title')} text={t('crash.text')}>
      <Button color="neutral" onClick={() => location.reload()}>
        {t('crash.reload')}
      </Button>
    </EmptyState>
  );
}
