import { Button, Group, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { IoCameraOutline } from 'react-icons/io5';
import { EmptyState, FormDialog, Panel, PrivatePhoto, StatusBadge, UserText } from '../../components/index.js';
import { useApiMutation } from '../../hooks/index.js';

const TONES = { uploaded: 'info', approved: 'success', rejected: 'danger' };
const USUAL_REASONS = ['unclear', 'cropped', 'expired', 'mismatch', 'wrong'];

function Verdict({ document: { captainId: id, kind, status }, language }) {
  const { t } = useTranslation('applications');
  const [rejecting, rejection] = useDisclosure();
  const review = useApiMutation('opsReviewDocument');
  const params = { id, kind };

  /** A usual reason is written in the captain's language, whichever the reviewer's is. */
  const reasonFields = (form) => (
    <>
      <Group gap={6}>
        {USUAL_REASONS.map((reason) => (
          <Button
            key={reason}
            size="xs"
            variant="default"
            onClick={() => form.setFieldValue('reason', t(`reasons.${reason}.text`, { lng: language }))}
          >
            {t(`reasons.${reason}.label`)}
          </Button>
        ))}
      </Group>
      <Textarea
        label={t('reason')}
        dir="auto"
        rows={3}
        description={t('captainReads')}
        {...form.getInputProps('reason')}
      />
    </>
  );

  return (
    <Group gap="xs" grow mt="auto">
      <Button variant="light" color="danger" onClick={rejection.open}>
        {t('reject')}
      </Button>
      <Button
        variant="light"
        color="success"
        disabled={status === 'approved'}
        loading={review.isPending}
        onClick={() => review.mutate({ params, body: { status: 'approved' } })}
      >
        {t('accept')}
      </Button>
      {rejecting && (
        <FormDialog
          route="opsReviewDocument"
          request={{ params }}
          tone="danger"
          title={t(`kinds.${kind}`)}
          submitLabel={t('reject')}
          initialValues={{ status: 'rejected', reason: '' }}
          onClose={rejection.close}
        >
          {reasonFields}
        </FormDialog>
      )}
    </Group>
  );
}

/** An application's documents side by side. While it is under review, each can be accepted or rejected. */
export function Documents({ application: { documents, status, language } }) {
  const { t } = useTranslation('applications');
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
      {documents.map((document) => (
        <Panel
          key={document.kind}
          gap="sm"
          title={t(`kinds.${document.kind}`)}
          actions={<StatusBadge tone={TONES[document.status]}>{t(`statuses.${document.status}`)}</StatusBadge>}
        >
          {document.fileKey ? (
            <PrivatePhoto fileKey={document.fileKey} label={t(`kinds.${document.kind}`)} height="max(290px, 22vw)" />
          ) : (
            <EmptyState icon={IoCameraOutline} tone="neutral" title={t('notPhotographed')} />
          )}
          {document.rejectReason && (
            <Text size="sm" c="danger">
              <UserText>{document.rejectReason}</UserText>
            </Text>
          )}
          {status === 'under_review' && <Verdict document={document} language={language} />}
        </Panel>
      ))}
    </SimpleGrid>
  );
}
