import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoChatbubblesOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiQuery, useStaff, useUrlParam } from '../../hooks/index.js';
import { Conversation } from './Conversation.jsx';
import classes from './support.module.css';
import { TicketDetails } from './TicketDetails.jsx';
import { TicketQueue } from './TicketQueue.jsx';

const Placeholder = ({ children }) => (
  <Panel className={classes.wide} justify="center">
    {children}
  </Panel>
);

function OpenTicket({ id }) {
  const query = useApiQuery('opsGetTicket', { params: { id } });
  const ticket = query.data;
  const readsChat = useStaff().can('opsListChatMessages');
  if (!ticket)
    return (
      <Placeholder>
        <QueryView query={query} />
      </Placeholder>
    );
  const captain = {
    id: ticket.captainId,
    name: ticket.captainName,
    phone: ticket.captainPhone,
    status: ticket.captainStatus,
  };
  return (
    <>
      {readsChat && <Conversation captain={captain} ticketId={id} />}
      <TicketDetails ticket={ticket} />
    </>
  );
}

/**
 * A captain's conversation with no ticket chosen, so that support can write to a captain who has not asked anything.
 */
function CaptainThread({ id }) {
  const query = useApiQuery('opsGetCaptain', { params: { id } });
  if (!query.data)
    return (
      <Placeholder>
        <QueryView query={query} />
      </Placeholder>
    );
  return <Conversation captain={query.data} className={classes.wide} />;
}

export function Page() {
  const { t } = useTranslation('support');
  const [ticketId, setTicketId] = useUrlParam('ticket');
  const [captainId] = useUrlParam('captain');
  const readsChat = useStaff().can('opsListChatMessages');

  function chosen() {
    if (ticketId) return <OpenTicket key={ticketId} id={ticketId} />;
    if (captainId && readsChat) return <CaptainThread key={captainId} id={captainId} />;
    return (
      <Placeholder>
        <EmptyState icon={IoChatbubblesOutline} title={t('choose.title')} text={readsChat && t('choose.text')} />
      </Placeholder>
    );
  }

  return (
    <>
      <PageHeader title={t('title')} subtitle={t(readsChat ? 'subtitle' : 'subtitleForFinance')}>
        {captainId && (
          <Button component={Link} to="/support" variant="default">
            {t('everyCaptain')}
          </Button>
        )}
      </PageHeader>
      <div className={classes.desk}>
        <TicketQueue captainId={captainId} chosenId={ticketId} onChoose={setTicketId} />
        {chosen()}
      </div>
    </>
  );
}
