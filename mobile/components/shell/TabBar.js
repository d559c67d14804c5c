import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon, Text, Touchable } from '../ui/index.js';

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function open(route, isActive) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => open(route, isActive)}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={isActive ? 'accentIcon' : 'quiet'} />
            <Text variant="tag" color={isActive ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <View style={[styles.dot, isActive && styles.activeDot]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.track, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingTop: space.sm, paddingBottom: 6 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  activeDot: { backgroundColor: colors.accent },
}));
