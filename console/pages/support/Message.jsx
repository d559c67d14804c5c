import { Anchor, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { UserText, When } from '../../components/index.js';
import { useUrlParam } from '../../hooks/index.js';
import classes from './support.module.css';

function TicketMark({ kind, ticket: { id, number, category }, body, createdAt }) {
  const { t } = useTranslation('support');
  const [, choose] = useUrlParam('ticket');
  return (
    <div className={classes.mark}>
      <Anchor component="button" size="sm" c={kind === 'resolved' ? 'success' : undefined} onClick={() => choose(id)}>
        {t(`mark.${kind}`, { number, category: t(`category.${category}`) })}
      </Anchor>
      {body && <UserText>{body}</UserText>}
      <Text size="xs" c="dimmed">
        <When at={createdAt} />
      </Text>
    </div>
  );
}

export function Message({ message }) {
  const { kind, sender, agentName, body, createdAt } = message;
  if (kind !== 'text') return <TicketMark {...message} />;
  return (
    <div className={classes.message} data-sender={sender}>
      <div className={classes.bubble} dir="auto">
        {body}
      </div>
      <Text size="xs" c="dimmed">
        {agentName && (
          <>
            <UserText>{agentName}</UserText> ·{' '}
          </>
        )}
        <When at={createdAt} />
      </Text>
    </div>
  );
}
