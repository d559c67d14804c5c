import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { usePhoto } from '../../hooks/usePhoto.js';
import { Banner, Column, Row, TextLink } from '../ui/index.js';

const PHOTO_FAULTS = ['not_an_image', 'too_large', 'too_many_pixels', 'unknown_photo', 'photo_already_used'];

function Refusal({ entry, title, onSupport, onDiscard }) {
  const { t } = useTranslation('outbox');
  const { outbox } = useServices();
  const dialog = useDialog();
  const save = useSave();
  const photo = usePhoto(`retake:${entry.id}`);

  async function retake() {
    const draft = photo.draft ?? (await photo.take());
    if (draft && (await save(outbox.retry(entry.id, { photoUri: draft.uri })))) photo.discard();
  }

  async function discard() {
    const question = { title: t('discard.title'), text: t('discard.text'), confirmLabel: t('discard.confirm') };
    if (await dialog.confirm({ tone: 'danger', ...question })) save(onDiscard ? onDiscard() : outbox.discard(entry.id));
  }

  const mend =
    entry.photo && PHOTO_FAULTS.includes(entry.refusal.code)
      ? { icon: 'camera', label: t('retake'), busy: photo.isTaking, onPress: retake }
      : { icon: 'refresh', label: t('retry'), onPress: () => save(outbox.retry(entry.id)) };

  return (
    <Column gap="xxs">
      <Banner tone="danger" title={t('refused', { title })} text={entry.refusal.message} action={mend} />
      <Row wrap gap="xs" justify="space-around">
        {onSupport && <TextLink icon="chatbubbles" label={t('support')} onPress={onSupport} />}
        <TextLink color="quiet" icon="trash" label={t('discard.action')} onPress={discard} />
      </Row>
    </Column>
  );
}

/** A queued request, named by `title`: that it is safe on the phone, or why it was refused and the ways forward. */
export function EntryBanner({ entry, title, ...ways }) {
  const { t } = useTranslation('outbox');
  if (entry.refusal) return <Refusal entry={entry} title={title} {...ways} />;
  return <Banner tone="warning" icon="cloud-upload" title={title} text={t('kept')} />;
}
