import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { Streets } from '../shell/Streets.js';
import { Column, Mark, Row, Text } from '../ui/index.js';
import { LanguageSwitch } from './LanguageSwitch.js';

export function Welcome() {
  const { t } = useTranslation('auth');
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const align = isShort ? 'start' : 'center';
  return (
    <Column gap="xs" style={!isShort && styles.roomy}>
      {isShort ? (
        <Row justify="space-between" style={styles.bar}>
          <Mark size={48} />
          <LanguageSwitch />
        </Row>
      ) : (
        <View style={styles.scene}>
          <Streets colors={colors} isNight={dark} />
          <Mark size={96} />
          <LanguageSwitch style={styles.corner} />
        </View>
      )}
      <Text role="heading" variant={isShort ? 'headline' : 'title'} align={align}>
        {t('phone.title')}
      </Text>
      <Text variant={isShort ? 'small' : 'body'} color="quiet" align={align}>
        {t('phone.text')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  roomy: { paddingBottom: space.md },
  bar: { paddingBottom: space.sm },
  scene: {
    height: 264,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  corner: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
}));
