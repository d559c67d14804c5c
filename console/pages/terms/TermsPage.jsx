import { Accordion, Badge, Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { blocksOf } from '@sekka/core/format/prose.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline } from 'react-icons/io5';
import { BilingualFields, FormDialog, LoadMore, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useFormat, usePagedQuery } from '../../hooks/index.js';

const Prose = ({ text, ...language }) => (
  <Stack gap={6} {...language}>
    {blocksOf(text).map((block, place) => (
      <Text key={place} size="sm" ta="start" {...(block.heading && { fw: 800, mt: 'xs' })}>
        {block.text}
      </Text>
    ))}
  </Stack>
);

function Version({ terms: { version, publishedAt, textAr, textEn }, isCurrent }) {
  const { t } = useTranslation('terms');
  const format = useFormat();
  return (
    <Accordion.Item value={String(version)}>
      <Accordion.Control>
        <Group gap="sm">
          <Text fw={800}>{t('version', { version })}</Text>
          <Text c="dimmed" size="sm">
            {format.fullDate(publishedAt)}
          </Text>
          {isCurrent && (
            <Badge variant="light" color="success">
              {t('current')}
            </Badge>
          )}
        </Group>
      </Accordion.Control>
      <Accordion.Panel>
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
          <Prose text={textAr} lang="ar" dir="rtl" />
          <Prose text={textEn} lang="en" dir="ltr" />
        </SimpleGrid>
      </Accordion.Panel>
    </Accordion.Item>
  );
}

function PublishDialog({ current: { version, textAr, textEn }, onClose }) {
  const { t } = useTranslation('terms');
  return (
    <FormDialog
      route="opsPublishTerms"
      size={1100}
      title={t('version', { version: version + 1 })}
      hint={t('publish.hint')}
      submitLabel={t('publish.action')}
      done={t('publish.done')}
      initialValues={{ textAr, textEn }}
      onClose={onClose}
    >
      {(form) => <BilingualFields form={form} name="text" label={t('text')} rows={6} />}
    </FormDialog>
  );
}

export function Page() {
  const { t } = useTranslation('terms');
  const versions = usePagedQuery('opsListTerms', { query: { limit: 10 } });
  const [isWriting, setIsWriting] = useState(false);
  const [current] = versions.items;
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoCreateOutline size={20} />} disabled={!current} onClick={() => setIsWriting(true)}>
          {t('publish.open')}
        </Button>
      </PageHeader>
      <Panel>
        <QueryView query={versions}>
          {() => (
            <Accordion key={current.version} defaultValue={String(current.version)}>
              {versions.items.map((terms) => (
                <Version key={terms.version} terms={terms} isCurrent={terms === current} />
              ))}
            </Accordion>
          )}
        </QueryView>
        <LoadMore query={versions} />
      </Panel>
      {isWriting && <PublishDialog current={current} onClose={() => setIsWriting(false)} />}
    </>
  );
}
