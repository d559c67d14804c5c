import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { IoAlert, IoCheckmark } from 'react-icons/io5';
import { i18n } from '../services/language.js';

export function toast(message, tone = 'success') {
  const Icon = tone === 'success' ? IoCheckmark : IoAlert;
  notifications.show({
    message,
    color: tone,
    radius: 'lg',
    icon: <Icon size={18} color="var(--card)" />,
    autoClose: tone === 'success' ? 4000 : 10_000,
    closeButtonProps: { 'aria-label': i18n.t('close') },
  });
}

/** Asks, and resolves with the answer. */
export const confirm = ({ title, text, confirmLabel = i18n.t('confirm'), cancelLabel = i18n.t('cancel'), tone }) =>
  new Promise((resolve) =>
    modals.openConfirmModal({
      title,
      children: <Text size="sm">{text}</Text>,
      zIndex: 250,
      withCloseButton: false,
      labels: { confirm: confirmLabel, cancel: cancelLabel },
      confirmProps: { color: tone },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    }),
  );

export const confirmDiscard = () => confirm({ ...i18n.t('discard', { returnObjects: true }), tone: 'danger' });
