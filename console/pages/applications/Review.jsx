import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { FormDialog, QueryView } from '../../components/index.js';
import { useApiMutation, useApiQuery } from '../../hooks/index.js';
import { CorrectButton } from '../captains/CaptainActions.jsx';
import { CaptainHeader } from '../captains/CaptainHeader.jsx';
import { Documents } from './Documents.jsx';

function Decision({ application: { id, documents } }) {
  const { t } = useTranslation('applications');
  const navigate = useNavigate();
  const [rejecting, rejection] = useDisclosure();
  const queue = useApiQuery('opsListApplications', { query: { limit: 2 } }, { refreshOn: ['application'] });
  const next = queue.data?.items.find((other) => other.id !== id);
  const toNext = () => navigate(next ? `/applications/${next.id}` : '/applications', { replace: true });
  const approve = useApiMutation('opsApproveCaptain', { done: t('approved'), onSuccess: toNext });
  const hasRejected = documents.some(({ status }) => status === 'rejected');
  // The second half of a double click would land on the next applicant's button.
  const approveOnce = ({ detail: clicks }) => clicks < 2 && approve.mutate({ params: { id } });

  return (
    <>
      <Button variant={hasRejected ? 'filled' : 'outline'} color="danger" onClick={rejection.open}>
        {t('sendBack.title')}
      </Button>
      <Button disabled={hasRejected} loading={approve.isPending} onClick={approveOnce}>
        {t('approve')}
      </Button>
      {rejecting && (
        <FormDialog
          route="opsRejectCaptain"
          request={{ params: { id } }}
          tone="danger"
          title={t('sendBack.title')}
          hint={t('sendBack.hint')}
          done={t('sendBack.done')}
          submitLabel={t('send')}
          initialValues={{ reason: '' }}
          onDone={toNext}
          onClose={rejection.close}
        >
          {(form) => (
            <Textarea
              label={t('reason')}
              description={hasRejected && t('optional')}
              {...form.getInputProps('reason')}
            />
          )}
        </FormDialog>
      )}
    </>
  );
}

export function Review() {
  const { id } = useParams();
  return (
    <QueryView key={id} query={useApiQuery('opsGetApplication', { params: { id } }, { refreshOn: ['application'] })}>
      {(application) => (
        <>
          <CaptainHeader captain={application} back="/applications">
            <CorrectButton captain={application} />
            {application.status === 'under_review' && <Decision application={application} />}
          </CaptainHeader>
          <Documents application={application} />
        </>
      )}
    </QueryView>
  );
}
