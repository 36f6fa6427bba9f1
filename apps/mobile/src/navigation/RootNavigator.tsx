import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSetting } from '../appWindow/useSetting';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useTheme } from '../ui/theme';
import { backupRoutes } from './routes/backupRoutes';
import { Stack } from './routes/defineRoute';
import { careSessionRoutes } from './routes/careSessionRoutes';
import { lesionRoutes } from './routes/lesionRoutes';
import { modelAssetRoutes } from './routes/modelAssetRoutes';
import { packRoutes } from './routes/packRoutes';
import { photoComparisonRoutes } from './routes/photoComparisonRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { proRoutes } from './routes/proRoutes';
import { readingRoutes } from './routes/readingRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { visitPlanningRoutes } from './routes/visitPlanningRoutes';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            {photoRoutes}
            {photoComparisonRoutes}
            {careSessionRoutes}
            {packRoutes}
            {visitPlanningRoutes}
            {modelAssetRoutes}
            {readingRoutes}
            {syncRoutes}
            {backupRoutes}
            {proRoutes}
            {lesionRoutes}
            {settingsRoutes}
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
