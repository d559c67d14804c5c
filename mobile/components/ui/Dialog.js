import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles } from '../../context/ThemeContext.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { tones } from './tones.js';
import { useMotion } from './useMotion.js';

/**
 * Screens open it through `useDialog()`. A `body` goes under its text, its children are further buttons, and `Guard`
 * wraps the main one.
 */
export function Dialog({
  title,
  text,
  body,
  tone = 'accent',
  icon,
  confirmLabel,
  cancelLabel,
  cancellable,
  onAnswer,
  Guard = Fragment,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spring = useMotion('spring');
  const decline = () => onAnswer(false);
  return (
    <Overlay label={title} onDismiss={decline} style={styles.centre}>
      <Animated.View style={[styles.dialog, spring]}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          <IconTile round size={72} tone={tone} icon={icon ?? tones[tone].icon} style={styles.disc} />
          <Text role="heading" aria-level={2} variant="heading" align="center">
            {title}
          </Text>
          {Boolean(text) && (
            <Text color="quiet" align="center">
              {text}
            </Text>
          )}
          {body}
        </ScrollView>
        <Column gap="sm">
          <Guard>
            <Button
              pill
              variant={tone === 'danger' && cancellable ? 'danger' : 'accent'}
              label={confirmLabel ?? t(cancellable ? 'confirm' : 'ok')}
              onPress={() => onAnswer(true)}
            />
          </Guard>
          {children}
          {cancellable && <Button pill variant="soft" label={cancelLabel ?? t('cancel')} onPress={decline} />}
        </Column>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, lift, radius, size, space }) => ({
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl, paddingVertical: size.target },
  dialog: {
    ...lift,
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: space.xl,
    padding: space.xxl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  message: { gap: space.sm },
  disc: { alignSelf: 'center', marginBottom: space.sm },
}));
