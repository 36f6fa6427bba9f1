import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RootStackParamList, ScreenProps } from '../../routeTypes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * For a task that is closed rather than left, such as the camera. It is not a native modal, which
 * would cover the window's dialogs, toasts and lock screen.
 */
export const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** For a screen with sliders or panning, with which iOS's swipe back from anywhere would compete. */
export const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export type RouteElement = ReactElement<{
  options?: NativeStackNavigationOptions;
  initialParams?: object;
}>;

export function defineRoute<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options?: NativeStackNavigationOptions,
): RouteElement {
  return <Stack.Screen key={name} name={name} component={component} options={options} />;
}
