import { needsPhoto } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { useHasUnsentPhoto } from '../../hooks/documents/useDocumentPhoto.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { Button, FieldError, Hint } from '../ui/index.js';

/** `documents` are those that the captain may still change. */
export function SubmitFooter({ documents }) {
  const { t } = useTranslation('documents');
  const submit = useApiMutation('submitDocuments', { refreshes: ['listDocuments'] });
  const hasUnsent = useHasUnsentPhoto(documents);
  const count = documents.filter(needsPhoto).length;
  const obstacle = hasUnsent ? t('waitForUpload') : count > 0 && t('photosLeft', { count });
  return (
    <>
      <FieldError>{submit.error?.message}</FieldError>
      <Hint align="center">{obstacle}</Hint>
      <Button
        label={t('submit')}
        disabled={Boolean(obstacle)}
        busy={submit.isPending}
        onPress={() => submit.mutate({})}
      />
    </>
  );
}
