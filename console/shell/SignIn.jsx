import { Alert, Button, PasswordInput, Text, TextInput, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { mark } from '@sekka/core/design/mark.js';
import { useTranslation } from 'react-i18next';
import { IoLanguage } from 'react-icons/io5';
import { Form } from '../components/Form.jsx';
import { useApiForm } from '../hooks/useApiForm.js';
import { switchLanguage } from '../services/language.js';
import { session } from '../services/session.js';
import { BROWSER_KEY } from '../services/storageKeys.js';
import { Brand } from './Brand.jsx';
import classes from './shell.module.css';

const Road = () => (
  <svg className={classes.road} viewBox="14 14 68 68" fill="none" strokeLinecap="round" aria-hidden>
    <path d={mark.road.d} stroke="var(--accent)" strokeWidth={mark.road.width} />
    <path d={mark.road.d} stroke="var(--on-accent)" strokeWidth={1.2} strokeDasharray={mark.lane.dashes} />
    <circle {...mark.door} fill="var(--on-hero)" />
  </svg>
);

export function SignIn() {
  const { t } = useTranslation('shell');
  useDocumentTitle(t('appName'));
  const form = useApiForm('opsSignIn', {
    initialValues: { email: '', password: '' },
    toBody: (values) => ({ ...values, browserKey: localStorage.getItem(BROWSER_KEY) }),
    onDone({ accessToken, browserKey }) {
      localStorage.setItem(BROWSER_KEY, browserKey);
      session.begin(accessToken);
    },
  });

  const footer = (
    <>
      <Button type="submit" size="lg" fz="md" loading={form.busy}>
        {t('signIn.submit')}
      </Button>
      <Button variant="subtle" color="neutral" leftSection={<IoLanguage size={18} />} onClick={switchLanguage}>
        {t('otherLanguage')}
      </Button>
    </>
  );

  return (
    <div className={classes.signIn}>
      <header className={classes.poster}>
        <Brand />
        <Road />
        <Text fz="h1" fw={800} lh={1.4} maw={440} visibleFrom="sm">
          {t('signIn.motto')}
        </Text>
      </header>
      <main>
        <Form form={form} footer={footer} w={380} maw="100%">
          <div>
            <Title>{t('signIn.title')}</Title>
            <Text c="dimmed" size="sm">
              {t('signIn.hint')}
            </Text>
          </div>
          {session.wasEndedByServer() && <Alert color="info">{t('signIn.ended')}</Alert>}
          <TextInput
            size="md"
            label={t('email')}
            inputMode="email"
            autoComplete="username"
            autoFocus
            {...form.getInputProps('email')}
          />
          <PasswordInput
            size="md"
            label={t('signIn.password')}
            description={t('signIn.forgot')}
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
        </Form>
      </main>
    </div>
  );
}
