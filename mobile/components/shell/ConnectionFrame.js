import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext.js';
import { useHasNetwork } from '../../hooks/useAppData.js';
import { Icon, Row, Text } from '../ui/index.js';
import { StopSharingButton } from './StopSharingButton.js';

/** Puts the no-network banner above every screen. Their safe area's frame and insets are then those below it. */
export function ConnectionFrame({ children }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (hasNetwork ? insets : { ...insets, top: 0 }), [hasNetwork, insets]);
  const [frameBelow, setFrameBelow] = useState(useSafeAreaFrame());
  return (
    <View style={styles.fill}>
      {!hasNetwork && (
        <View role="alert" aria-live="polite" style={[styles.banner, { paddingTop: insets.top }]}>
          <Row gap="xs" justify="center" style={styles.words}>
            <Icon name="cloud-offline" size={18} color="warning" />
            <Text variant="label" color="warning" style={styles.shrinking}>
              {t('noInternet')}
            </Text>
          </Row>
          <StopSharingButton variant="second" style={styles.stop} />
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        <SafeAreaFrameContext value={frameBelow}>
          <View style={styles.fill} onLayout={({ nativeEvent }) => setFrameBelow(nativeEvent.layout)}>
            {children}
          </View>
        </SafeAreaFrameContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: `${colors.warning}40`,
    backgroundColor: colors.warningWash,
  },
  words: { flex: 1, paddingVertical: space.sm },
  shrinking: { flexShrink: 1 },
  stop: { maxWidth: '62%', marginVertical: 6, paddingHorizontal: space.md },
}));
