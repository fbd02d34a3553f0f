import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePressLock } from '../components/PressLock';
import { useIsMotionReduced } from '../components/ReducedMotion';
import type { StackRoutes } from '../lib/routes';
import { COLORS, TEXT_COLORS } from '../lib/theme';
import { AboutScreen } from '../screens/AboutScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { QualificationScreen } from '../screens/QualificationScreen';
import { QuestionScreen } from '../screens/QuestionScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { LINKING } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: TEXT_COLORS.coral,
    text: TEXT_COLORS.body,
    background: COLORS.background,
    card: COLORS.card,
    border: COLORS.border,
  },
};

/** With inline requires, `getComponent` evaluates a screen's module when the screen first opens. */
export function RootNavigator() {
  const isMotionReduced = useIsMotionReduced();
  const { lockPresses } = usePressLock().getState();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        // A slow render can outlast the lock taken by the press, so a change of screen renews it.
        screenListeners={{ blur: lockPresses }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Question"
          getComponent={() => QuestionScreen}
          // On iOS 26 a drag from anywhere goes back, so a slipped tap would leave the question.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Result"
          getComponent={() => ResultScreen}
          getId={({ params }) => params.resultId}
        />
        <Stack.Screen name="Qualification" getComponent={() => QualificationScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
