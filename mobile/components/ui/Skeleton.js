import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';
import { useMotion } from './useMotion.js';

/** A grey block in the place of something that is loading. */
export function Skeleton({ width = '100%', height = 14, style }) {
  const { colors, radius } = useTheme();
  return <View style={[{ width, height, borderRadius: radius.panel, backgroundColor: colors.track }, style]} />;
}

function SkeletonCard() {
  return (
    <Card>
      <Row>
        <Skeleton width={48} height={48} />
        <Column grow gap="sm">
          <Skeleton width="70%" />
          <Skeleton width="40%" height={10} />
        </Column>
        <Skeleton width={56} height={22} />
      </Row>
    </Card>
  );
}

/** Breathing outlines of cards, or of the `Skeleton` blocks given as children. */
export function LoadingState({ cards = 3, children }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const breathe = useMotion('breathe');
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[{ gap: space.gap }, breathe]}>
      {children ?? Array.from({ length: cards }, (_, index) => <SkeletonCard key={index} />)}
    </Animated.View>
  );
}
