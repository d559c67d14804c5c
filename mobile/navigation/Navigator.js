import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LinkContext } from '../context/LinkContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useTheme } from '../context/ThemeContext.js';
import { links, overlays, screens, tabs } from './declared.js';
import { FIRST_SCREEN, SIGNED_IN, WORKING } from './stages.js';
import { Tabs } from './Tabs.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const screensOf = (stage) =>
  Object.entries({ Tabs: { component: Tabs }, ...screens }).filter(([, { stages = WORKING }]) =>
    stages.includes(stage),
  );

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card } }),
    [colors, dark],
  );
}

/** The stack of one stage, with the overlays above it. */
export function Navigator({ stage, initialState, onStateChange }) {
  const navigation = useNavigationContainerRef();
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  const { direction } = useTheme();
  const theme = useNavigationTheme();
  const isStill = useReducedMotion();

  const openLink = useCallback(
    (link) => {
      const { screen, params } = links[link?.to]?.(link.id, services) ?? {};
      const target = screen in tabs ? { name: 'Tabs', params: { screen, params } } : { name: screen, params };
      if (!navigation.getRootState().routeNames.includes(target.name)) return false;
      navigation.navigate(target.name, target.params, { pop: true });
      return true;
    },
    [navigation, services],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={onStateChange}
      onReady={() => setIsReady(true)}
    >
      <LinkContext value={openLink}>
        <Stack.Navigator
          initialRouteName={FIRST_SCREEN[stage]}
          screenOptions={isStill ? { ...SCREEN_OPTIONS, animation: 'none' } : SCREEN_OPTIONS}
        >
          {screensOf(stage).map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {isReady && SIGNED_IN.includes(stage) && overlays.map(({ name, Overlay }) => <Overlay key={name} />)}
      </LinkContext>
    </NavigationContainer>
  );
}
