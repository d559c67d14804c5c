import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageLayer } from './DialogProvider.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useOnLeave } from '../../hooks/useOnLeave.js';
import { IconButton } from './IconButton.js';
import { IconTile } from './IconTile.js';
import { Column, Row } from './Layout.js';
import { Overlay } from './Overlay.js';
import { Hint, Text } from './Text.js';
import { useMotion } from './useMotion.js';

/** Its content scrolls between the title and the pinned `footer`. */
export function Sheet({ visible = true, title, hint, icon, tone, footer, onClose, children }) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rise = useMotion('rise');
  // The sheet closes with its screen. Otherwise it would cover the one that an accepted offer or a notification opens.
  useOnLeave(() => visible && onClose());
  if (!visible) return null;

  return (
    <Overlay label={title} onDismiss={onClose} style={[styles.foot, { paddingTop: Math.max(insets.top, size.target) }]}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }, rise]}>
        <View style={styles.grabber} />
        <Row style={styles.heading}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <Column grow gap="xxs">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Hint>{hint}</Hint>
          </Column>
          <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.close} />
        </Row>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <MessageLayer />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  foot: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginVertical: space.md,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  heading: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  close: { alignSelf: 'flex-start' },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md },
}));
