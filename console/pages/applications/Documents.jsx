import { Button, Group, SimpleGrid, Stack, Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { hasJoined, hasLapsed } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { IoCameraOutline } from 'react-icons/io5';
import { EmptyState, FormDialog, Panel, PrivatePhoto, StatusBadge, UserText } from '../../components/index.js';
import { useApiMutation, useFormat, useNow } from '../../hooks/index.js';
import classes from './applications.module.css';
import { IdentityForm } from './IdentityForm.jsx';
import { Matches } from './Matches.jsx';

const TONES = { uploaded: 'info', approved: 'success', rejected: 'danger', lapsed: 'danger' };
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

function DocumentPanel({ document, application }) {
  const { t } = useTranslation('applications');
  const today = useFormat().calendar.dateOf(useNow());
  const { kind, status, fileKey, earlierFileKey, rejectReason, earlierRejectReason } = document;
  const title = t(`kinds.${kind}`);
  const shownStatus = status === 'approved' && hasLapsed(document, today) ? 'lapsed' : status;
  const awaitsVerdict = hasJoined(application)
    ? status === 'uploaded'
    : application.status === 'under_review' && fileKey;

  return (
    <Panel
      gap="sm"
      p="md"
      title={title}
      actions={<StatusBadge tone={TONES[shownStatus]}>{t(`statuses.${shownStatus}`)}</StatusBadge>}
    >
      {fileKey ? (
        <PrivatePhoto fileKey={fileKey} label={title} height="max(240px, 18vw)" />
      ) : (
        <EmptyState icon={IoCameraOutline} tone="neutral" title={t('notPhotographed')} />
      )}
      {earlierFileKey && (
        <>
          <Text size="sm" c="dimmed">
            {t('earlierPhoto')}
          </Text>
          <PrivatePhoto fileKey={earlierFileKey} label={t('earlierPhoto')} height={100} />
        </>
      )}
      {rejectReason && (
        <Text size="sm" c="danger">
          <UserText>{rejectReason}</UserText>
        </Text>
      )}
      {!rejectReason && earlierRejectReason && (
        <Text size="sm" c="dimmed">
          {t('earlierReason')} <UserText>{earlierRejectReason}</UserText>
        </Text>
      )}
      {awaitsVerdict && <Verdict document={document} language={application.language} />}
    </Panel>
  );
}

/** A captain's documents, beside what was read from them. One that waits for review can be accepted or rejected. */
export function Documents({ application, onUnsaved }) {
  const { documents, matches } = application;
  return (
    <Stack>
      <Matches matches={matches} />
      <div className={classes.papers}>
        <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="md">
          {documents.map((document) => (
            <DocumentPanel key={document.kind} document={document} application={application} />
          ))}
        </SimpleGrid>
        {documents.some(({ fileKey }) => fileKey) && (
          <div className={classes.identity}>
            <IdentityForm application={application} onUnsaved={onUnsaved} />
          </div>
        )}
      </div>
    </Stack>
  );
}
