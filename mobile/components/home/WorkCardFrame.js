import { palettes } from '@sekka/core/design/tokens.js';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Streets } from '../shell/Streets.js';
import { Column, Dot, Row, Text } from '../ui/index.js';

/** Home's main card. It turns near-black while the captain is online, which can be told from across the street. */
export function WorkCardFrame({ isLive, status, centre, title, text, actions }) {
  const theme = useTheme();
  const styles = useStyles();
  const colors = isLive ? palettes.dark : theme.colors;
  const surface = { backgroundColor: colors.card };
  const ink = isLive ? 'onHero' : 'text';
  return (
    <View style={[styles.card, surface, isLive && styles.live]}>
      <View style={styles.scene}>
        <Streets colors={colors} isNight={isLive || theme.dark} />
        {centre}
        {status && (
          <Row gap="sm" style={[styles.status, surface]}>
            <Dot color={isLive ? 'accent' : 'outline'} pulse={isLive} />
            <Text variant="tag" color={ink} maxFontSizeMultiplier={1.2}>
              {status}
            </Text>
          </Row>
        )}
      </View>
      <Column gap="lg" style={styles.body}>
        <Column aria-live="polite" gap="xs" style={styles.words}>
          <Text role="heading" variant="heading" color={ink} align="center">
            {title}
          </Text>
          <Text variant="small" color={isLive ? 'onHeroQuiet' : 'quiet'} align="center">
            {text}
          </Text>
        </Column>
        {actions && (
          <Row gap="sm" align="stretch">
            {actions}
          </Row>
        )}
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, lift, radius, shadow, space }) => ({
  card: { ...lift, borderRadius: radius.card },
  live: { borderColor: colors.accent },
  scene: {
    height: 188,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  status: {
    position: 'absolute',
    top: space.md,
    start: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    boxShadow: shadow.raised,
    pointerEvents: 'none',
  },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  words: { paddingBottom: space.xxs },
}));
