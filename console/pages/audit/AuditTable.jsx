import { Anchor, Group, Text } from '@mantine/core';
import { routes } from '@sekka/core/contract/index.js';
import { useTranslation } from 'react-i18next';
import { IoReaderOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { CaptainLink, PagedTable, UserText, When } from '../../components/index.js';
import { useAreas, useFormat, usePagedQuery } from '../../hooks/index.js';
import { detailsInWords } from './detailsInWords.js';

const ABOUT_AN_ORDER = /^\/ops\/(orders|cash-differences)/;

function Subject({ action, subjectId, subjectName, captainId, captainName }) {
  const name = subjectName && <UserText>{subjectName}</UserText>;
  return (
    <Group gap="0 12px">
      {ABOUT_AN_ORDER.test(routes[action]?.path) ? (
        <Anchor component={Link} to={`/orders/${subjectId}`} inherit>
          {name}
        </Anchor>
      ) : (
        name
      )}
      {captainId && <CaptainLink id={captainId} name={captainName} />}
    </Group>
  );
}

export function AuditTable({ query }) {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { areaName } = useAreas();

  const subjectOf = (entry) => <Subject {...entry} subjectName={areaName(entry.subjectId) ?? entry.subjectName} />;
  const deed = ({ action, details }) => (
    <>
      <Text size="sm" fw={700}>
        {t([`did.${action}`, 'other'])}
      </Text>
      <Group gap="0 14px" fz="xs" miw={260} maw={460}>
        {detailsInWords(details, { t, format, areaName }).map(({ name, label, value, before }) => (
          <span key={name}>
            <Text span inherit c="dimmed">
              {label}:
            </Text>{' '}
            <UserText>{value}</UserText>
            {before && (
              <Text span inherit c="dimmed">
                {' '}
                ({t('was')} <UserText>{before}</UserText>)
              </Text>
            )}
          </span>
        ))}
      </Group>
    </>
  );

  return (
    <PagedTable
      query={usePagedQuery('opsListAudit', { query })}
      empty={{ icon: IoReaderOutline, title: t('none') }}
      columns={[
        { accessor: 'createdAt', title: t('time'), noWrap: true, render: ({ createdAt }) => <When at={createdAt} /> },
        { accessor: 'staffName', title: t('who') },
        { accessor: 'action', title: t('what'), render: deed },
        { accessor: 'subjectId', title: t('about'), render: subjectOf },
      ]}
    />
  );
}
