import { Button, Grid, Group, SimpleGrid, Text, Title } from '@mantine/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, LeaveGuard, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiForm, useApiQuery } from '../../hooks/index.js';
import { AppVersions } from './AppVersions.jsx';
import { GROUPS } from './groups.js';
import { Maintenance } from './Maintenance.jsx';
import { SettingField } from './SettingField.jsx';

const isNewer = (version, other) => version?.localeCompare(other, 'en', { numeric: true }) > 0;

/** The page is several screens long, so it starts with a way to each group. */
function Contents() {
  const { t } = useTranslation('settings');
  return (
    <Group gap={6}>
      {Object.keys(GROUPS).map((group) => (
        <Button key={group} size="xs" variant="default" onClick={() => document.getElementById(group).scrollIntoView()}>
          {t(`groups.${group}.title`)}
        </Button>
      ))}
    </Group>
  );
}

function SettingGroup({ group, form }) {
  const { t } = useTranslation('settings');
  return (
    <Panel id={group} style={{ scrollMarginTop: 'calc(var(--app-shell-header-offset) + 16px)' }}>
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 3 }}>
          <Title order={2} size="h3">
            {t(`groups.${group}.title`)}
          </Title>
          <Text size="sm" c="dimmed">
            {t(`groups.${group}.hint`)}
          </Text>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 9 }}>
          {group === 'app' && <AppVersions minVersion={form.values.minVersion} />}
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            {Object.entries(GROUPS[group]).map(([name, kind]) => (
              <SettingField key={name} name={name} kind={kind} {...form.getInputProps(name)} />
            ))}
          </SimpleGrid>
        </Grid.Col>
      </Grid>
    </Panel>
  );
}

function SettingsForm({ settings }) {
  const { t } = useTranslation('settings');
  const form = useApiForm('opsUpdateSettings', {
    initialValues: settings,
    toBody: changesIn,
    validate: ({ minVersion, latestVersion }) => ({
      minVersion: isNewer(minVersion, latestVersion) && t('minAboveLatest'),
    }),
    done: t('saved'),
  });

  /**
   * Gives the settings that were edited. Only these are sent, so that a colleague's change to another is not undone.
   */
  function changesIn(values) {
    const before = form.getInitialValues();
    return Object.fromEntries(Object.entries(values).filter(([name, value]) => String(value) !== String(before[name])));
  }

  // A colleague's change shows in every field that is not being edited here.
  const follow = useEffectEvent((saved) => {
    const edits = changesIn(form.getValues());
    form.setInitialValues(saved);
    form.setValues({ ...saved, ...edits });
  });
  useEffect(() => follow(settings), [settings]);

  const changed = Object.keys(changesIn(form.values)).map((name) => t(`fields.${name}.label`));
  const saveBar = (
    <Panel pos="sticky" bottom={16} py="sm" bd="2px solid var(--accent)" style={{ zIndex: 2 }}>
      <Group gap="xs">
        <Text size="sm" flex="1 1 200px" lineClamp={2}>
          {t('unsaved', { changed })}
        </Text>
        <Button variant="default" onClick={form.reset}>
          {t('undo')}
        </Button>
        <Button type="submit" loading={form.busy}>
          {t('save')}
        </Button>
      </Group>
    </Panel>
  );

  return (
    <Form form={form} gap="lg" footer={changed.length > 0 && saveBar}>
      <LeaveGuard when={changed.length > 0} />
      {Object.keys(GROUPS).map((group) => (
        <SettingGroup key={group} group={group} form={form} />
      ))}
    </Form>
  );
}

export function Page() {
  const { t } = useTranslation('settings');
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryView query={useApiQuery('opsGetSettings', {}, { gcTime: 0 })}>
        {(settings) => (
          <>
            <Contents />
            <Maintenance settings={settings} />
            <SettingsForm settings={settings} />
          </>
        )}
      </QueryView>
    </>
  );
}
