import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useIsOnScreen } from '../../hooks/useIsOnScreen.js';
import { IconButton, Row, Text } from '../ui/index.js';

export function AccountHero({ onOpenSettings }) {
  const { t } = useTranslation('account');
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isUnderStatusBar = useIsOnScreen() && top > 0;
  return (
    <View style={[styles.hero, { paddingTop: top + space.lg }]}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <Row justify="space-between">
        <Text role="heading" variant="title" color="onHero">
          {t('shell:tabs.Account')}
        </Text>
        <IconButton variant="quiet" icon="settings-outline" label={t('settings:title')} onPress={onOpenSettings} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: {
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.hero,
  },
}));
