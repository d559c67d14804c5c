import { needsPhoto } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { StepTitle } from '../signup/StepHeader.js';
import { Banner, EmptyState } from '../ui/index.js';

/** What the captain should know above the documents: how to take them, that they are being read, or what to fix. */
export function ApplicationStatus({ captain: { status, statusReason }, documents }) {
  const { t } = useTranslation('documents');
  if (status === 'pending_docs') return <StepTitle title={t('step.title')} text={t('step.text')} />;
  if (status === 'under_review') {
    return <EmptyState role="status" drawing="review" title={t('review.title')} text={t('review.text')} />;
  }
  if (status === 'rejected') {
    if (!statusReason && !documents.some(needsPhoto))
      return documents.length > 0 && <Banner text={t('rejected.mended')} />;
    return <Banner tone="danger" title={t('rejected.title')} text={statusReason ?? t('rejected.text')} />;
  }
  if (status !== 'approved') return null;
  if (documents.some(({ isWanted }) => isWanted)) return <Banner icon="camera" text={t('wanted.how')} />;
  return documents.some((document) => document.status === 'uploaded') && <Banner text={t('wanted.inReview')} />;
}
