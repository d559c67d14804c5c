import { Avatar, Indicator, Menu, PasswordInput, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import {
  IoCheckmark,
  IoChevronUp,
  IoDesktopOutline,
  IoKeyOutline,
  IoLanguage,
  IoLogOutOutline,
  IoMoonOutline,
  IoSunnyOutline,
} from 'react-icons/io5';
import { FormDialog } from '../components/Form.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useStaff } from '../hooks/useStaff.js';
import { switchLanguage } from '../services/language.js';
import { session } from '../services/session.js';
import classes from './shell.module.css';

const THEMES = { light: IoSunnyOutline, dark: IoMoonOutline, auto: IoDesktopOutline };

function PasswordDialog({ onClose }) {
  const { t } = useTranslation('shell');
  return (
    <FormDialog
      route="opsChangePassword"
      title={t('password.change')}
      hint={t('password.hint')}
      done={t('password.changed')}
      initialValues={{ currentPassword: '', password: '' }}
      onDone={({ accessToken }) => session.begin(accessToken)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PasswordInput
            label={t('password.current')}
            autoComplete="current-password"
            {...form.getInputProps('currentPassword')}
          />
          <PasswordInput
            label={t('password.new')}
            description={t('password.rule')}
            autoComplete="new-password"
            {...form.getInputProps('password')}
          />
        </>
      )}
    </FormDialog>
  );
}

export function AccountMenu({ isLive }) {
  const { t } = useTranslation('shell');
  const { name, role } = useStaff();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const [changingPassword, passwordDialog] = useDisclosure();
  // With no server in reach, this browser is signed out all the same.
  const signOut = useApiMutation('opsSignOut', { onSettled: () => session.end(), onError: undefined });

  return (
    <>
      <Menu position="top" width="target">
        <Menu.Target>
          <UnstyledButton className={classes.account}>
            <Indicator color={isLive ? 'success' : 'warning'} position="bottom-end" offset={5}>
              <Avatar variant="filled" color="accent" aria-hidden>
                {[...name][0]}
              </Avatar>
            </Indicator>
            <Text component="span" size="sm" fw={700} flex={1} truncate>
              <bdi>{name}</bdi>
              <Text component="span" display="block" size="xs" c="var(--on-hero-quiet)">
                {t(`role.${role}`)} · {t(isLive ? 'live' : 'connecting')}
              </Text>
            </Text>
            <IoChevronUp />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<IoLanguage />} onClick={switchLanguage}>
            {t('otherLanguage')}
          </Menu.Item>
          <Menu.Divider />
          {Object.entries(THEMES).map(([scheme, Icon]) => (
            <Menu.Item
              key={scheme}
              leftSection={<Icon />}
              rightSection={scheme === colorScheme && <IoCheckmark />}
              aria-current={scheme === colorScheme}
              onClick={() => setColorScheme(scheme)}
            >
              {t(`theme.${scheme}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<IoKeyOutline />} onClick={passwordDialog.open}>
            {t('password.change')}
          </Menu.Item>
          <Menu.Item
            color="danger"
            leftSection={<IoLogOutOutline className="mirrored" />}
            onClick={() => signOut.mutate()}
          >
            {t('signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {changingPassword && <PasswordDialog onClose={passwordDialog.close} />}
    </>
  );
}
