import { Button, Code, CopyButton, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoKeyOutline } from 'react-icons/io5';
import { confirm, FormDialog, PagedTable, PageHeader, Panel, StatusBadge, When } from '../../components/index.js';
import { useApiMutation, usePagedQuery } from '../../hooks/index.js';

function NewKey({ secret, onClose }) {
  const { t } = useTranslation('keys');
  return (
    <Modal opened title={t('shown.title')} withCloseButton={false} closeOnClickOutside={false} onClose={onClose}>
      <Stack>
        <Text size="sm">{t('shown.text')}</Text>
        <Code dir="ltr" p="md" fz="sm" style={{ userSelect: 'all', overflowWrap: 'anywhere' }}>
          {secret}
        </Code>
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {t('shown.kept')}
          </Button>
          <CopyButton value={secret}>
            {({ copied, copy }) => <Button onClick={copy}>{t(copied ? 'copied' : 'copy')}</Button>}
          </CopyButton>
        </Group>
      </Stack>
    </Modal>
  );
}

function RevokeButton({ id, name }) {
  const { t } = useTranslation('keys');
  const revoke = useApiMutation('opsRevokePlatformKey');
  const question = { title: t('revoke.title', { name }), text: t('revoke.text'), confirmLabel: t('revoke.action') };
  const ask = async () => (await confirm({ ...question, tone: 'danger' })) && revoke.mutate({ params: { id } });
  return (
    <Button size="xs" variant="light" color="danger" loading={revoke.isPending} onClick={ask}>
      {t('revoke.action')}
    </Button>
  );
}

export function Page() {
  const { t } = useTranslation('keys');
  const [creating, creation] = useDisclosure();
  const [secret, setSecret] = useState(null);
  const statusOf = ({ revokedAt }) => (
    <StatusBadge tone={revokedAt ? 'neutral' : 'success'}>{t(revokedAt ? 'revoked' : 'live')}</StatusBadge>
  );

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoAdd size={20} />} onClick={creation.open}>
          {t('create')}
        </Button>
      </PageHeader>
      <Panel>
        <PagedTable
          query={usePagedQuery('opsListPlatformKeys')}
          empty={{ icon: IoKeyOutline, title: t('empty.title'), text: t('empty.text') }}
          columns={[
            { accessor: 'name', title: t('name'), render: ({ name }) => <b>{name}</b> },
            { accessor: 'ending', title: t('ending'), render: ({ ending }) => <Code dir="ltr">…{ending}</Code> },
            { accessor: 'createdAt', title: t('made'), render: ({ createdAt }) => <When at={createdAt} /> },
            { accessor: 'revokedAt', title: t('status'), render: statusOf },
            { accessor: 'id', title: t('actions'), render: (key) => !key.revokedAt && <RevokeButton {...key} /> },
          ]}
        />
      </Panel>
      {creating && (
        <FormDialog
          route="opsCreatePlatformKey"
          title={t('create')}
          initialValues={{ name: '' }}
          onDone={({ key }) => setSecret(key)}
          onClose={creation.close}
        >
          {(form) => <TextInput label={t('name')} description={t('nameHint')} {...form.getInputProps('name')} />}
        </FormDialog>
      )}
      {secret && <NewKey secret={secret} onClose={() => setSecret(null)} />}
    </>
  );
}
