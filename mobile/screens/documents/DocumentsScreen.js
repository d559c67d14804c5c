import { hasJoined, isApplying } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { ApplicationStatus } from '../../components/documents/ApplicationStatus.js';
import { DocumentTile } from '../../components/documents/DocumentTile.js';
import { SubmitFooter } from '../../components/documents/SubmitFooter.js';
import { ApplicantDetails } from '../../components/signup/ApplicantDetails.js';
import { StepHeader } from '../../components/signup/StepHeader.js';
import { Banner, Header, QueryView, Row, Screen } from '../../components/ui/index.js';
import { useDocuments } from '../../hooks/documents/useDocuments.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { useWayBack } from '../../hooks/useWayBack.js';

/** Documents that have a notice come first, so that the notice can be read without scrolling. */
const noticesFirst = (documents) => [
  ...documents.filter(({ notice }) => notice),
  ...documents.filter(({ notice }) => !notice),
];

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const captain = useCaptain();
  const goBack = useWayBack();
  const { query, documents } = useDocuments();

  const header = goBack ? (
    <Header title={t('title')} onBack={goBack} />
  ) : (
    <StepHeader step="documents" isDone={!isApplying(captain)} />
  );
  const footer = isApplying(captain) && query.data && (
    <SubmitFooter documents={documents.filter(({ editable }) => editable)} />
  );

  // The key makes a new status scroll back to the top of the page, where that status is explained.
  return (
    <Screen key={captain.status} form header={header} footer={footer}>
      <ApplicationStatus captain={captain} documents={documents} />
      <QueryView query={query}>
        {() => (
          <Row wrap gap="xs" align="flex-start" justify="space-between">
            {noticesFirst(documents).map((document) => (
              <DocumentTile key={document.kind} document={document} />
            ))}
          </Row>
        )}
      </QueryView>
      {!hasJoined(captain) && <ApplicantDetails captain={captain} />}
      <Banner tone="neutral" icon="lock-closed" text={t('private')} />
    </Screen>
  );
}
