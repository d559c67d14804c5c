import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useEmergency } from '../../hooks/emergency/useEmergency.js';
import { Button, Sheet, TextLink } from '../ui/index.js';
import { AlertStatus } from './AlertStatus.js';
import { EmergencyCalls } from './EmergencyCalls.js';

export function EmergencySheet({ orderId, onChat, onClose }) {
  const { t } = useTranslation('emergency');
  const { outbox, tickets } = useServices();
  const { entry, sentAt } = useEmergency();
  const dialog = useDialog();
  const raise = useMutation({
    mutationFn: () => tickets.raiseEmergency(orderId),
    onError: () => dialog.alert({ tone: 'danger', title: t('lost.title'), text: t('lost.text') }),
  });

  // A question guards against a stray tap. A long press or a slide would too, but not with a screen reader or a hurt hand.
  async function ask() {
    const question = { title: t('confirm.title'), text: t('confirm.text'), confirmLabel: t('confirm.yes') };
    if (await dialog.confirm({ tone: 'danger', icon: 'warning', ...question })) raise.mutate();
  }

  function actions() {
    if (entry)
      return !entry.refusal && <Button variant="second" icon="refresh" label={t('tryNow')} onPress={outbox.sendNow} />;
    if (!sentAt)
      return <Button variant="danger" icon="radio" label={t('alert')} busy={raise.isPending} onPress={ask} />;
    return (
      <>
        <Button variant="second" icon="chatbubbles" label={t('write')} onPress={onChat} />
        <TextLink color="danger" label={t('again')} onPress={ask} />
      </>
    );
  }

  return (
    <Sheet title={t('title')} icon="warning" tone="danger" footer={actions()} onClose={onClose}>
      <EmergencyCalls title={t('call')} />
      <AlertStatus entry={entry} sentAt={sentAt} hasOrder={Boolean(orderId)} />
    </Sheet>
  );
}
