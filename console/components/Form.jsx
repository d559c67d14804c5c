import { Alert, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle } from 'react-icons/io5';
import { useBlocker } from 'react-router';
import { useApiForm } from '../hooks/useApiForm.js';
import { confirmDiscard } from '../utils/messages.jsx';

/** The fields of a `useApiForm`, then any refusal, then `footer`. */
export const Form = ({ form, footer, children, ...props }) => (
  <Stack component="form" noValidate onSubmit={form.submit} {...props}>
    {children}
    {form.failure && (
      <Alert color="danger" icon={<IoAlertCircle size={20} />}>
        {form.failure}
      </Alert>
    )}
    {footer}
  </Stack>
);

/**
 * A dialog that sends a form to `route` and closes. Render it only while it is open. Its child is `(form) => fields`,
 * and the props that are not named here are the options of `useApiForm`.
 */
export function FormDialog(props) {
  const { route, title, hint, submitLabel, cancelLabel, tone, size, onClose, onDone, children, ...options } = props;
  const { t } = useTranslation();
  const form = useApiForm(route, {
    ...options,
    onDone(reply) {
      onClose();
      onDone?.(reply);
    },
  });
  const [isAsking, setAsking] = useState(false);
  // Mantine gives the focus back only to a dialog that stays mounted.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => opener.focus(), [opener]);

  async function leave() {
    setAsking(true);
    if (!form.isDirty() || (await confirmDiscard())) onClose();
    setAsking(false);
  }

  const footer = (
    <Group justify="flex-end" gap="xs" mt="xs">
      <Button variant="default" onClick={leave}>
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button type="submit" color={tone} loading={form.busy}>
        {submitLabel ?? t('save')}
      </Button>
    </Group>
  );

  return (
    <Modal opened closeOnEscape={!isAsking} title={title} size={size} onClose={leave} withCloseButton={false}>
      <Form form={form} footer={footer}>
        {hint && (
          <Text c="dimmed" size="sm">
            {hint}
          </Text>
        )}
        {children(form)}
      </Form>
    </Modal>
  );
}

/** While `when` holds, leaving the page asks first. */
export function LeaveGuard({ when }) {
  const blocker = useBlocker(({ currentLocation: from, nextLocation: to }) => when && from.pathname !== to.pathname);
  useWindowEvent('beforeunload', (event) => when && event.preventDefault());
  useEffect(() => {
    if (blocker.state === 'blocked') confirmDiscard().then((leaves) => (leaves ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  return null;
}
