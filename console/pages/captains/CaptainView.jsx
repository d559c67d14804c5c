import { Alert, Button, Group, Tabs } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { Fact, Facts, Panel, QueryView, UserText } from '../../components/index.js';
import { useApiQuery, useFormat, useStaff, useUrlParam } from '../../hooks/index.js';
import { Documents } from '../applications/Documents.jsx';
import { AuditTable } from '../audit/AuditTable.jsx';
import { CashTable } from '../cash/CashTable.jsx';
import { CorrectionButton } from '../money/CorrectionButton.jsx';
import { DepositButton } from '../money/DepositButton.jsx';
import { OrderTable } from '../orders/OrderTable.jsx';
import { TransferTable } from '../payouts/TransferTable.jsx';
import { CorrectButton, EraseButton, MoveButton, ReinstateButton, SuspendButton } from './CaptainActions.jsx';
import { CaptainHeader } from './CaptainHeader.jsx';
import { Ledger } from './Ledger.jsx';
import { Record } from './Record.jsx';

const Papers = ({ query: { captainId: id } }) => (
  <QueryView query={useApiQuery('opsGetApplication', { params: { id } }, { refreshOn: ['application'] })}>
    {(application) => <Documents application={application} />}
  </QueryView>
);

const TABS = [
  { name: 'ledger', needs: 'opsListTransactions', Content: Ledger },
  { name: 'transfers', needs: 'opsListTransfers', Content: TransferTable },
  { name: 'orders', needs: 'opsListOrders', Content: OrderTable },
  { name: 'cash', needs: 'opsListCashDifferences', Content: CashTable },
  { name: 'documents', needs: 'opsGetApplication', Content: Papers },
  { name: 'audit', needs: 'opsListAudit', Content: AuditTable },
];

function History({ captainId }) {
  const { t } = useTranslation('captains');
  const { can } = useStaff();
  const [tab, setTab] = useUrlParam('tab', 'ledger');
  const tabs = TABS.filter(({ needs }) => can(needs));
  return (
    <Panel pt="xs">
      <Tabs value={tab} onChange={setTab} keepMounted={false}>
        <Tabs.List mb="md">
          {tabs.map(({ name }) => (
            <Tabs.Tab key={name} value={name}>
              {t(`tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {tabs.map(({ name, Content }) => (
          <Tabs.Panel key={name} value={name}>
            <Content query={{ captainId }} />
          </Tabs.Panel>
        ))}
      </Tabs>
    </Panel>
  );
}

function Captain({ captain }) {
  const { t } = useTranslation('captains');
  const { fullDate } = useFormat();
  const { can } = useStaff();
  const { id, status, statusReason, deletionRequestedAt, erasedAt } = captain;

  return (
    <>
      <CaptainHeader captain={captain} back="/captains">
        {can('opsSendChatMessage') && !erasedAt && (
          <Button component={Link} to={`/support?captain=${id}`} variant="default">
            {t('chat')}
          </Button>
        )}
        <CorrectButton captain={captain} />
        <MoveButton captain={captain} />
        {status === 'approved' && <SuspendButton captain={captain} />}
        {status === 'suspended' && <ReinstateButton captain={captain} />}
        {status === 'under_review' && can('opsGetApplication') && (
          <Button component={Link} to={`/applications/${id}`} color="neutral">
            {t('review')}
          </Button>
        )}
        {!erasedAt && <CorrectionButton captainId={id} />}
        <DepositButton captain={captain} />
      </CaptainHeader>

      {statusReason && (
        <Alert color="danger" title={t(`captainStatus.${status}`)}>
          <UserText>{statusReason}</UserText>
        </Alert>
      )}
      {deletionRequestedAt && !erasedAt && (
        <Alert color="warning">
          <Group justify="space-between">
            {t('askedToLeave', { date: fullDate(deletionRequestedAt) })}
            <EraseButton captain={captain} />
          </Group>
        </Alert>
      )}

      <Record captain={captain} />
      <History captainId={id} />
      <Panel py="sm">
        <Facts>
          <Fact label={t('training')}>{t(captain.trainingPassed ? 'passed' : 'notPassed')}</Fact>
          <Fact label={t('inviteCode')}>{captain.inviteCode}</Fact>
          <Fact label={t('joined')}>{fullDate(captain.createdAt)}</Fact>
        </Facts>
      </Panel>
    </>
  );
}

export function CaptainView() {
  const { id } = useParams();
  return (
    <QueryView query={useApiQuery('opsGetCaptain', { params: { id } })}>
      {(captain) => <Captain captain={captain} />}
    </QueryView>
  );
}
