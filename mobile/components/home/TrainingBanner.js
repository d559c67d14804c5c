import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Icon, Text, Touchable } from '../ui/index.js';

/** Until the training is passed this is Home's main action, so it takes the orange that the disc does not have. */
export function TrainingBanner({ onPress }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <Touchable style={styles.banner} onPress={onPress}>
      <View style={styles.tile}>
        <Icon name="school" size={24} color="accent" />
      </View>
      <Column grow gap="xxs">
        <Text variant="strong" color="onAccent">
          {t('training.title')}
        </Text>
        <Text variant="small" color="onAccent">
          {t('training.text')}
        </Text>
      </Column>
      <Icon name="chevron-forward" color="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.onAccent,
  },
}));
