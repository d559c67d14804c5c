import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Column, Hint, IconButton, IconTile, Row, Text, Touchable } from '../ui/index.js';

function Source({ icon, label, hint, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.empty} onPress={onPress}>
      <IconTile icon={icon} tone="accent" size={40} />
      <Column grow gap="xxs">
        <Text variant="bodyBold">{label}</Text>
        <Hint>{hint}</Hint>
      </Column>
    </Touchable>
  );
}

/** `photo` is what `usePhoto` gives. With `gallery`, a `{ label, hint }`, a picture that is on the phone will also do. */
export function PhotoField({ photo: { draft, isTaking, take, choose, discard }, label, hint, gallery }) {
  const { t } = useTranslation('support');
  const { colors } = useTheme();
  const styles = useStyles();

  if (isTaking) {
    return (
      <ActivityIndicator aria-label={t('ticket.photo')} size="large" color={colors.accentIcon} style={styles.photo} />
    );
  }
  if (!draft) {
    return (
      <Column gap="sm">
        {gallery && <Source icon="images" {...gallery} onPress={choose} />}
        <Source
          icon="camera"
          label={label ?? t('report.addPhoto')}
          hint={hint ?? t('optional')}
          onPress={() => take()}
        />
      </Column>
    );
  }
  return (
    <View>
      <Image source={draft.uri} accessibilityLabel={t('ticket.photo')} contentFit="cover" style={styles.photo} />
      <Row gap="sm" style={styles.actions}>
        <IconButton icon="camera" label={t('outbox:retake')} onPress={() => take()} />
        <IconButton icon="trash" label={t('report.removePhoto')} onPress={discard} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gap,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  photo: { height: 180, borderRadius: radius.panel, backgroundColor: colors.fill },
  actions: { position: 'absolute', top: space.sm, end: space.sm },
}));
