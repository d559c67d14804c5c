import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { IconButton, Row } from '../ui/index.js';

/** Dots, between arrows that reach every promotion without a swipe. */
export function Pager({ count, current, onChoose }) {
  const { t } = useTranslation('promotions');
  const styles = useStyles();
  const step = (by) => () => onChoose((current + by + count) % count);
  return (
    <Row gap="xs" justify="center" style={styles.pager}>
      <IconButton icon="chevron-back" label={t('previous')} size={44} style={styles.arrow} onPress={step(-1)} />
      <Row
        wrap
        accessible
        role="img"
        aria-label={t('position', { number: current + 1, total: count })}
        gap="xs"
        style={styles.dots}
      >
        {Array.from({ length: count }, (_, at) => (
          <View key={at} style={[styles.dot, at === current && styles.current]} />
        ))}
      </Row>
      <IconButton icon="chevron-forward" label={t('next')} size={44} style={styles.arrow} onPress={step(1)} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  pager: { marginBottom: -space.md },
  arrow: { backgroundColor: 'transparent' },
  dots: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline },
  current: { width: 22, backgroundColor: colors.accent },
}));
