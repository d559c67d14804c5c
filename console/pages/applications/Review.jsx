import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { needsPhoto } from '@sekka/core/rules/accounts/documents.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { confirm, FormDialog, QueryView, toast } from '../../components/index.js';
import { useApiMutation, useApiQuery } from '../../hooks/index.js';
import { CorrectButton, SuspendButton } from '../captains/CaptainActions.jsx';
import { CaptainHeader } from '../captains/CaptainHeader.jsx';
import { Documents } from './Documents.jsx';

function Decision({ application: { id, documents }, reread, hasUnsavedDetails }) {
  const { t } = useTranslation('applications');
  const navigate = useNavigate();
  const [rejecting, rejection] = useDisclosure();
  const queue = useApiQuery('opsListApplications', { query: { limit: 2 } }, { refreshOn: ['application'] });
  const next = queue.data?.items.find((other) => other.id !== id);
  const toNext = () => navigate(next ? `/applications/${next.id}` : '/applications', { replace: true });
  const approve = useApiMutation('opsApproveCaptain', { done: t('approved'), onSuccess: toNext });
  const hasRejected = documents.some(needsPhoto);

  async function approveOnce({ detail: clicks }) {
    // The second half of a double click would land on the next applicant's button.
    if (clicks > 1) return;
    if (hasUnsavedDetails) return toast(t('identity.saveFirst'), 'warning');
    // A match may have appeared since the page was read.
    const { matches } = (await reread()).data;
    const question = {
      title: t('matches.ask'),
      text: t('matches.askText'),
      confirmLabel: t('matches.approve'),
      tone: 'danger',
    };
    if (!matches.length || (await confirm(question))) approve.mutate({ params: { id } });
  }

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
              dir="auto"
              description={t(hasRejected ? 'captainReadsIfAny' : 'captainReads')}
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
  const query = useApiQuery('opsGetApplication', { params: { id } }, { refreshOn: ['application'] });
  const [hasUnsavedDetails, setUnsavedDetails] = useState(false);
  return (
    <QueryView key={id} query={query}>
      {(application) => (
        <>
          <CaptainHeader captain={application} back="/applications">
            <CorrectButton captain={application} />
            {application.status === 'approved' && <SuspendButton captain={application} />}
            {application.status === 'under_review' && (
              <Decision application={application} reread={query.refetch} hasUnsavedDetails={hasUnsavedDetails} />
            )}
          </CaptainHeader>
          <Documents application={application} onUnsaved={setUnsavedDetails} />
        </>
      )}
    </QueryView>
  );
}
