import { ActionIcon, Badge, Button, Menu, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoEllipsisHorizontal } from 'react-icons/io5';
import { Link } from 'react-router';
import { confirm, PagedTable, PageHeader, Panel, StatusBadge, UserText } from '../../components/index.js';
import { useApiMutation, useFormat, usePagedQuery, useStaff } from '../../hooks/index.js';
import { ChangeDialog, CreateDialog, ResetDialog } from './StaffDialogs.jsx';

function MemberMenu({ member, isMe, onDialog }) {
  const { t } = useTranslation('staff');
  const update = useApiMutation('opsUpdateStaff', { done: t('saved') });
  const { id, name, active } = member;
  const setActive = (value) => update.mutate({ params: { id }, body: { active: value } });

  async function deactivate() {
    const question = { title: t('deactivate.title', { name }), text: t('deactivate.text') };
    if (await confirm({ ...question, confirmLabel: t('deactivate.action'), tone: 'danger' })) setActive(false);
  }

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon aria-label={t('actionsFor', { name })}>
          <IoEllipsisHorizontal size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => onDialog({ Dialog: ChangeDialog, member })}>{t('change.title')}</Menu.Item>
        {!isMe && <Menu.Item onClick={() => onDialog({ Dialog: ResetDialog, member })}>{t('reset.title')}</Menu.Item>}
        <Menu.Item component={Link} to={`/audit?staff=${id}`}>
          {t('history')}
        </Menu.Item>
        {active ? (
          <Menu.Item color="danger" onClick={deactivate}>
            {t('deactivate.action')}
          </Menu.Item>
        ) : (
          <Menu.Item onClick={() => setActive(true)}>{t('activate')}</Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}

export function Page() {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const me = useStaff();
  const members = usePagedQuery('opsListStaff');
  const [open, setOpen] = useState(null);

  const nameOf = ({ id, name }) => (
    <Text component="div" size="sm" fw={700}>
      <UserText>{name}</UserText> {id === me.id && <Badge variant="light">{t('you')}</Badge>}
    </Text>
  );
  const statusOf = ({ active }) => (
    <StatusBadge tone={active ? 'success' : 'neutral'}>{t(active ? 'active' : 'inactive')}</StatusBadge>
  );
  const menuOf = (member) => <MemberMenu member={member} isMe={member.id === me.id} onDialog={setOpen} />;

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoAdd size={20} />} onClick={() => setOpen({ Dialog: CreateDialog })}>
          {t('create.title')}
        </Button>
      </PageHeader>
      <Panel>
        <PagedTable
          query={members}
          columns={[
            { accessor: 'name', title: t('name'), render: nameOf },
            { accessor: 'email', title: t('email') },
            { accessor: 'role', title: t('roleLabel'), render: ({ role }) => t(`role.${role}`) },
            { accessor: 'active', title: t('status'), render: statusOf },
            { accessor: 'createdAt', title: t('since'), render: ({ createdAt }) => format.fullDate(createdAt) },
            { accessor: 'id', title: t('actions'), width: 80, render: menuOf },
          ]}
        />
      </Panel>
      {open && <open.Dialog member={open.member} onClose={() => setOpen(null)} />}
    </>
  );
}
