import { Button, Code, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Fact, Facts, FormDialog, Panel, StatusBadge, When } from '../../components/index.js';
import { useApiMutation } from '../../hooks/index.js';
import { toast } from '../../utils/messages.jsx';

const TONES = { working: 'success', failing: 'danger', unused: 'neutral', off: 'neutral' };

export function PartCard({ part: { name, state, succeededAt, failedAt, lastError }, waiting }) {
  const { t } = useTranslation('system');
  const [isAskingPhone, askPhone] = useDisclosure();
  const tellResult = ({ passed }) => (passed ? toast(t(`passed.${name}`)) : toast(t('testFailed'), 'danger'));
  const test = useApiMutation('opsTestSystemPart', { onSuccess: tellResult });
  const runTest = name === 'sms' ? askPhone.open : () => test.mutate({ body: { part: name } });

  return (
    <Panel
      gap="xs"
      title={t(`names.${name}`)}
      actions={<StatusBadge tone={TONES[state]}>{t(`states.${state}`)}</StatusBadge>}
    >
      <Text size="sm" c="dimmed">
        {t(state === 'off' ? 'howToTurnOn' : `uses.${name}`)}
      </Text>
      <Facts>
        <Fact label={t('lastSuccess')}>{succeededAt ? <When at={succeededAt} /> : t('never')}</Fact>
        <Fact label={t('lastFailure')}>{failedAt ? <When at={failedAt} /> : t('never')}</Fact>
        <Fact label={t('waiting')}>{waiting}</Fact>
      </Facts>
      {lastError && (
        <Code dir="ltr" p="xs" bg="var(--fill)" style={{ overflowWrap: 'anywhere' }}>
          {lastError}
        </Code>
      )}
      <Button variant="default" mt="auto" disabled={state === 'off'} loading={test.isPending} onClick={runTest}>
        {t(`tests.${name}`)}
      </Button>
      {isAskingPhone && (
        <FormDialog
          route="opsTestSystemPart"
          title={t('tests.sms')}
          submitLabel={t('send')}
          initialValues={{ part: name, phone: '' }}
          onDone={tellResult}
          onClose={askPhone.close}
        >
          {(form) => <TextInput type="tel" label={t('phone')} data-autofocus {...form.getInputProps('phone')} />}
        </FormDialog>
      )}
    </Panel>
  );
}
