import { useTranslation } from 'react-i18next';
import { StepTitle } from '../signup/StepHeader.js';
import { Banner, EmptyState } from '../ui/index.js';

/** What the applicant should know above the documents: how to take them, that they are being read, or what to fix. */
export function ApplicationStatus({ captain: { status, statusReason } }) {
  const { t } = useTranslation('documents');
  if (status === 'pending_docs') return <StepTitle title={t('step.title')} text={t('step.text')} />;
  if (status === 'under_review') {
    return <EmptyState role="status" drawing="review" title={t('review.title')} text={t('review.text')} />;
  }
  return (
    status === 'rejected' && (
      <Banner tone="danger" title={t('rejected.title')} text={statusReason ?? t('rejected.text')} />
    )
  );
}
