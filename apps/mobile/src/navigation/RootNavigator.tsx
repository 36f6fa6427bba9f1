import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSetting } from '../appWindow/useSetting';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useTheme } from '../ui/theme';
import { defineRoute, Stack } from './routes/defineRoute';
import { lesionRoutes } from './routes/lesionRoutes';
import { paneRoutes } from './routes/paneRoutes';
import { photoComparisonRoutes } from './routes/photoComparisonRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { readingRoutes } from './routes/readingRoutes';
import { LearnSplitScreen } from './splitScreens';
import { TabNavigator } from './TabNavigator';
import { useMotionSafeRoutes } from './useMotionSafeRoutes';

const ROOT_ROUTES = [
  defineRoute('Learn', LearnSplitScreen),
  ...paneRoutes,
  ...photoRoutes,
  ...photoComparisonRoutes,
  ...readingRoutes,
  ...lesionRoutes,
];

export function RootNavigator(): ReactElement {
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const routes = useMotionSafeRoutes(ROOT_ROUTES);
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            {routes}
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
