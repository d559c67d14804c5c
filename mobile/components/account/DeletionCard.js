import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { Banner, MenuCard, MenuRow } from '../ui/index.js';

/** The way to ask for the account's deletion, or the request with the way to withdraw it. */
export function DeletionCard() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const dialog = useDialog();
  const toast = useToast();
  const { deletionRequestedAt, status } = useCaptain();
  const onError = ({ message }) => void dialog.alert({ tone: 'warning', title: t('deletion.failed'), text: message });
  const request = useApiMutation('requestDeletion', { onError });
  const withdraw = useApiMutation('withdrawDeletion', { onError, onSuccess: () => toast(t('deletion.withdrawn')) });

  async function ask() {
    const text = status === 'suspended' ? `${t('deletion.text')} ${t('deletion.keepsId')}` : t('deletion.text');
    const question = { title: t('deletion.title'), text, confirmLabel: t('deletion.confirm') };
    if (await dialog.confirm({ tone: 'danger', icon: 'trash', ...question })) request.mutate({});
  }

  if (deletionRequestedAt) {
    return (
      <Banner
        tone="warning"
        icon="trash"
        title={t('deletion.requested')}
        text={t('deletion.waiting', { date: format.fullDate(deletionRequestedAt) })}
        action={{ label: t('deletion.withdraw'), busy: withdraw.isPending, onPress: () => withdraw.mutate({}) }}
      />
    );
  }
  return (
    <MenuCard>
      <MenuRow icon="trash" tone="danger" label={t('deletion.open')} disabled={request.isPending} onPress={ask} />
    </MenuCard>
  );
}
