import { firstNameOf } from '@sekka/core/format/firstName.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useAreaName } from '../../hooks/useAreaName.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Avatar, Icon, Row, Text, Touchable } from '../ui/index.js';

const isMorning = ({ hour }) => hour >= 4 && hour < 12;

/** The captain's initial, a greeting, and the area that they work in, which a tap changes. */
export function GreetingCapsule({ captain, onPress }) {
  const { t } = useTranslation('home');
  const { calendar } = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForInitial = width / fontScale >= 360;
  const timeOfDay = useServerTime((now) => (isMorning(calendar.timeOf(now)) ? 'morning' : 'evening'));
  const areaName = useAreaName(captain.areaId) || t('yourArea');
  const greeting = t(`greeting.${timeOfDay}`, { name: firstNameOf(captain.name) });
  return (
    <Touchable
      accessibilityHint={t('changeArea')}
      style={[styles.capsule, !hasRoomForInitial && styles.wordsAlone]}
      onPress={onPress}
    >
      {hasRoomForInitial && <Avatar name={captain.name} />}
      <View style={styles.shrinking}>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {greeting}
        </Text>
        <Row gap="xs">
          <Icon name="location" size={15} color="accentIcon" />
          <Text variant="strong" numberOfLines={1} style={styles.shrinking}>
            {areaName}
          </Text>
          <Icon name="chevron-down" size={15} color="quiet" />
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, lift, radius, space }) => ({
  capsule: {
    ...lift,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 6,
    paddingEnd: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  wordsAlone: { paddingStart: space.lg },
  shrinking: { flexShrink: 1 },
}));
