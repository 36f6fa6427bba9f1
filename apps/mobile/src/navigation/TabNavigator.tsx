import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppWindow } from '../appWindow/appWindow';
import { useSharedState } from '../appWindow/sharedState';
import { useIsAskVisible } from '../components/ask/useIsAskVisible';
import { ContinueOffer } from '../components/sync/ContinueOffer';
import type { TabName } from '../domain/settings/settings';
import type { TabParamList } from '../routeTypes';
import { AskScreen } from '../screens/ask/AskScreen';
import { DoScreen } from '../screens/careSessions/DoScreen';
import { YouScreen } from '../screens/photos/YouScreen';
import { RecordScreen } from '../screens/timeline/RecordScreen';
import { MoreSplitScreen } from './splitScreens';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';
import { usePrivacyPolicyRequests } from './usePrivacyPolicyRequests';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { purchases, settings } = useSharedState();
  const { isWide } = useAppWindow();
  const isAskVisible = useIsAskVisible();
  const [launchTab] = useState(() => settings.getSnapshot().lastTab);
  useNotificationTaps();
  usePrivacyPolicyRequests();
  // In an effect, so that the first screen never waits for the store library.
  useEffect(() => purchases.start(), [purchases]);

  function saveLastTab(tabName: TabName): void {
    if (settings.getSnapshot().lastTab !== tabName) settings.update({ lastTab: tabName });
  }

  return (
    <Tab.Navigator
      initialRouteName={launchTab === 'Ask' && !isAskVisible ? 'You' : launchTab}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenListeners={({ route }) => ({ focus: () => saveLastTab(route.name) })}
      screenLayout={({ children }) => (
        <>
          {children}
          <ContinueOffer isAskVisible={isAskVisible} />
        </>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="You" component={YouScreen} />
      <Tab.Screen name="Do" component={DoScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      {isAskVisible && <Tab.Screen name="Ask" component={AskScreen} />}
      <Tab.Screen name="More" component={MoreSplitScreen} />
    </Tab.Navigator>
  );
}
