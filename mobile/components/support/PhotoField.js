import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Hint, IconButton, IconTile, Row, Text, Touchable } from '../ui/index.js';

/** `photo` is what `usePhoto` gives. */
export function PhotoField({ photo: { draft, isTaking, take, discard }, label, hint }) {
  const { t } = useTranslation('support');
  const styles = useStyles();

  if (!draft) {
    return (
      <Touchable aria-busy={isTaking} disabled={isTaking} style={styles.empty} onPress={() => take()}>
        <IconTile icon="camera" tone="accent" size={40} />
        <Column grow gap="xxs">
          <Text variant="bodyBold">{label ?? t('report.addPhoto')}</Text>
          <Hint>{hint ?? t('optional')}</Hint>
        </Column>
      </Touchable>
    );
  }
  return (
    <View>
      <Image source={draft.uri} accessibilityLabel={t('ticket.photo')} contentFit="cover" style={styles.photo} />
      <Row gap="sm" style={styles.actions}>
        <IconButton icon="camera" label={t('outbox:retake')} disabled={isTaking} onPress={() => take()} />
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
