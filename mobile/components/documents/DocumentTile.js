import { needsPhoto } from '@sekka/core/rules/accounts/documents.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { useDocumentPhoto } from '../../hooks/documents/useDocumentPhoto.js';
import { Column, IconTile, Pill, ProgressBar, Text, Touchable } from '../ui/index.js';
import { DocumentPicture } from './DocumentPicture.js';
import { DocumentSheet } from './DocumentSheet.js';

const ICONS = { id_front: 'id-card', id_back: 'card', vehicle_licence: 'document-text', personal_photo: 'person' };

const PILLS = {
  missing: { tone: 'accent', icon: 'camera' },
  due: { tone: 'accent', icon: 'camera' },
  absent: { tone: 'neutral' },
  unsent: { tone: 'warning', icon: 'cloud-upload' },
  uploading: { tone: 'info', pulse: true },
  uploaded: { tone: 'info', icon: 'cloud-done' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'camera' },
};

function stateOf({ status, editable }, { draft, isUploading }) {
  if (!editable) return status === 'missing' ? 'absent' : status;
  if (isUploading) return 'uploading';
  if (draft) return 'unsent';
  return status === 'approved' ? 'due' : status;
}

/**
 * A dashed square that fills with its photo. A tap opens the camera where a photo is needed, and else the photo.
 * `document` is one of `useDocuments`. With a notice it takes the whole width, and the notice stands beside the photo.
 */
export function DocumentTile({ document }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { kind, fileKey, editable, isWanted, notice } = document;
  const photo = useDocumentPhoto(kind);
  const draft = editable ? photo.draft : null;
  const [isOpen, setIsOpen] = useState(Boolean(draft) && photo.wasInterrupted);

  const state = stateOf(document, photo);
  const opensCamera = editable && !draft && (needsPhoto(document) || isWanted);
  const label = t(`kind.${kind}`);
  const problem =
    (photo.error && (photo.error.retryable ? t('keptOnPhone') : t('notUploaded'))) ||
    (opensCamera && photo.wasInterrupted && t('lost'));

  return (
    <Column gap="xs" style={[styles.tile, notice && styles.wideTile]}>
      <Touchable
        disabled={state === 'absent' || photo.isTaking}
        style={[styles.button, notice && styles.wideButton]}
        onPress={async () => setIsOpen(!opensCamera || Boolean(await photo.take()))}
      >
        <View
          aria-hidden
          style={[
            styles.square,
            notice && styles.thumbnail,
            (draft || fileKey) && styles.filled,
            state === 'rejected' && styles.rejected,
          ]}
        >
          <IconTile icon={ICONS[kind]} tone="accent" size={56} />
          <DocumentPicture draft={draft} fileKey={fileKey} label={label} contentFit="cover" />
          {photo.isUploading && (
            <View style={styles.veil}>
              <ProgressBar label={t('state.uploading')} value={photo.progress} />
            </View>
          )}
        </View>
        <Column grow={Boolean(notice)} style={styles.caption}>
          <Text variant="label">{label}</Text>
          {notice && (
            <Text variant="small" color={notice.color}>
              {notice.text}
            </Text>
          )}
          <Pill label={t(`state.${state}`)} {...PILLS[state]} />
        </Column>
      </Touchable>
      {Boolean(problem) && (
        <Text role="alert" variant="small" color={photo.error?.retryable ? 'warning' : 'danger'}>
          {problem}
        </Text>
      )}
      {isOpen && <DocumentSheet document={document} photo={editable ? photo : null} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { width: '47.5%', marginBottom: space.gap },
  wideTile: { width: '100%' },
  button: { gap: 6 },
  wideButton: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  thumbnail: { width: 88 },
  caption: { gap: 6 },
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  filled: { borderWidth: 1, borderStyle: 'solid', borderColor: colors.track },
  rejected: { borderWidth: 3, borderColor: colors.danger },
  veil: { position: 'absolute', inset: 0, justifyContent: 'center', padding: space.lg, backgroundColor: colors.scrim },
}));
