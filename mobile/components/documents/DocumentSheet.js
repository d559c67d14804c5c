import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Banner, Button, FieldError, Row, Sheet, TextLink } from '../ui/index.js';
import { DocumentPicture } from './DocumentPicture.js';

/** A document's photo, large. With `photo` (of `useDocumentPhoto`) it can be retaken, and a new one used. */
export function DocumentSheet({
  document: { kind, fileKey, status, rejectReason, earlierRejectReason },
  photo,
  onClose,
}) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { draft, error } = photo ?? {};
  const reason = rejectReason ?? earlierRejectReason;
  const label = t(`kind.${kind}`);

  const closing = (action) => () => {
    action();
    onClose();
  };

  const retake = { icon: 'camera', label: t('retake'), onPress: () => photo.take() };
  const footer = draft ? (
    <>
      <Button label={t(error ? 'retry' : 'use')} busy={photo.isUploading} onPress={closing(photo.upload)} />
      <Row justify="space-evenly">
        <TextLink {...retake} />
        <TextLink
          color="quiet"
          label={t(status === 'uploaded' ? 'keepEarlier' : 'discard')}
          onPress={closing(photo.discard)}
        />
      </Row>
    </>
  ) : (
    photo && <Button variant="soft" {...retake} />
  );

  return (
    <Sheet
      visible={!photo?.isTaking}
      title={label}
      hint={draft && t(`check.${kind}`)}
      footer={footer}
      onClose={onClose}
    >
      <FieldError>{error && (error.code ? error.message : t('notUploaded'))}</FieldError>
      {Boolean(reason) && (
        <Banner tone="warning" text={draft || !rejectReason ? t('notice.earlier', { reason }) : reason} />
      )}
      <View style={[styles.frame, { height: height * (reason ? 0.3 : 0.4) }]}>
        <DocumentPicture draft={draft} fileKey={fileKey} label={label} contentFit="contain" />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.hero },
}));
