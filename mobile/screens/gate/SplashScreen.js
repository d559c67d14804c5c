import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column, ErrorState, Mark, Screen, Text } from '../../components/ui/index.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';

const MARK_SIZE = 120;

/** Follows the system's splash, with the mark in the same place, while the app has no saved data to open with. */
export function SplashScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <Column grow align="center" justify="center">
      <Mark size={MARK_SIZE} />
      <Column gap="xxl" align="center" style={styles.underMark}>
        <Text role="heading" variant="headline">
          {t('appName')}
        </Text>
        <ActivityIndicator aria-label={t('loading')} color={colors.accentIcon} />
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  underMark: { position: 'absolute', top: '50%', marginTop: MARK_SIZE / 2 + space.xl },
}));
