import { Alert, AppShell, Burger, Group, Stack } from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOffline, IoConstruct } from 'react-icons/io5';
import { Outlet, ScrollRestoration } from 'react-router';
import { useApiQuery } from '../hooks/useApiQuery.js';
import { socket } from '../services/socket.js';
import { AccountMenu } from './AccountMenu.jsx';
import { Brand } from './Brand.jsx';
import { EmergencyBar } from './EmergencyBar.jsx';
import { Navigation } from './Navigation.jsx';
import classes from './shell.module.css';

const BLINK_MS = 2500;

export function Shell() {
  const { t } = useTranslation('shell');
  const [menuOpen, menu] = useDisclosure();
  const status = useSyncExternalStore(socket.onStatus, socket.status);
  const [lastingStatus] = useDebouncedValue(status, BLINK_MS);
  const config = useApiQuery('getConfig').data;

  return (
    <AppShell
      withBorder={false}
      header={{ height: { base: 64, sm: 0 } }}
      navbar={{ width: 244, breakpoint: 'sm', collapsed: { mobile: !menuOpen } }}
      padding={{ base: 'md', sm: 'xl' }}
    >
      <AppShell.Header className={classes.hero} hiddenFrom="sm">
        <Group h="100%" px="md" justify="space-between">
          <Brand />
          <Burger opened={menuOpen} onClick={menu.toggle} color="var(--on-hero)" aria-label={t('menu')} />
        </Group>
      </AppShell.Header>

      <AppShell.Navbar className={classes.navbar} aria-label={t('menu')}>
        <AppShell.Section visibleFrom="sm" className={classes.brand}>
          <Brand />
        </AppShell.Section>
        <Navigation onNavigate={menu.close} />
        <AccountMenu isLive={status === 'live'} />
      </AppShell.Navbar>

      <AppShell.Main>
        <Stack gap="lg" maw={1560} mx="auto">
          <EmergencyBar />
          {status === 'lost' && lastingStatus === 'lost' && (
            <Alert color="warning" icon={<IoCloudOffline size={20} />} title={t('lineLost')} />
          )}
          {config?.maintenance && <Alert color="warning" icon={<IoConstruct size={20} />} title={t('maintenanceOn')} />}
          <Outlet />
        </Stack>
      </AppShell.Main>
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </AppShell>
  );
}
