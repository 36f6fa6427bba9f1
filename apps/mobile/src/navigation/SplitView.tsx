import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { cloneElement, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppWindow } from '../appWindow/appWindow';
import {
  ListSelectionContext,
  type ListSelection,
  type RouteTarget,
} from '../components/splitView/listSelection';
import { PaneRootKeyContext } from '../ui/paneRoot';
import { createStyles } from '../ui/theme';
import { Stack } from './routes/defineRoute';
import { paneRoutes } from './routes/paneRoutes';
import { useMotionSafeRoutes } from './useMotionSafeRoutes';

const SELECTION_KEY_PREFIX = 'selection:';

function getSelectionKey({ name, params }: RouteTarget): string {
  return SELECTION_KEY_PREFIX + JSON.stringify([name, params]);
}

function isSelectionKey(routeKey: string): boolean {
  return routeKey.startsWith(SELECTION_KEY_PREFIX);
}

interface SplitViewProps {
  /** A screen whose `RouteRow`s fill the detail pane. */
  list: ReactNode;
  /** Shown until a row is selected. */
  defaultTarget: RouteTarget;
}

/**
 * A list and, in a wide window, a detail pane with a stack of its own: the default screen, then
 * the selected row's screen, then whatever that opens. A resize unmounts neither pane, so it loses
 * no input: a window that becomes narrow shows the pane's open screen, and Back returns to the list.
 */
export function SplitView({ list, defaultTarget }: SplitViewProps): ReactElement {
  const { isWide } = useAppWindow();
  const routes = useMotionSafeRoutes(paneRoutes).map((route) =>
    route.key === defaultTarget.name
      ? cloneElement(route, { initialParams: defaultTarget.params })
      : route,
  );
  return (
    <Stack.Navigator
      initialRouteName={defaultTarget.name}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(isSelectionKey(route.key) && { animation: 'none', gestureEnabled: !isWide }),
      })}
      layout={({ state, navigation, children }) => (
        <Panes
          list={list}
          defaultTarget={defaultTarget}
          detail={children}
          detailState={state}
          dispatch={navigation.dispatch}
        />
      )}
    >
      {routes}
    </Stack.Navigator>
  );
}

interface PanesProps extends SplitViewProps {
  detail: ReactNode;
  detailState: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

function Panes({ list, defaultTarget, detail, detailState, dispatch }: PanesProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useAppWindow();
  // A phone never mounts the detail pane.
  const [hasBeenWide, setHasBeenWide] = useState(isWide);
  if (isWide && !hasBeenWide) setHasBeenWide(true);

  const selectedKey = detailState.routes.find(({ key }) => isSelectionKey(key))?.key;
  const paneRootKey = selectedKey ?? detailState.routes[0]?.key ?? null;
  const isListVisible = isWide || detailState.index === 0;
  const isDetailVisible = isWide || !isListVisible;

  const selection: ListSelection = {
    isSelected: (target) =>
      getSelectionKey(target) === (selectedKey ?? getSelectionKey(defaultTarget)),
    selectTarget(target) {
      const selectedRoute = { ...target, key: getSelectionKey(target) };
      const routes = [...detailState.routes.slice(0, 1), selectedRoute];
      dispatch(CommonActions.reset({ ...detailState, routes, index: 1 }));
    },
  };

  return (
    <View style={styles.panes}>
      <View style={[isWide ? styles.listPane : styles.fill, !isListVisible && styles.hidden]}>
        <ListSelectionContext value={isWide ? selection : null}>{list}</ListSelectionContext>
      </View>
      {hasBeenWide && (
        <View style={[styles.fill, !isDetailVisible && styles.hidden]}>
          <PaneRootKeyContext value={isWide ? paneRootKey : null}>{detail}</PaneRootKeyContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  // Leaves the detail pane 320 points beside the rail in the narrowest wide window.
  listPane: {
    width: '38%',
    minWidth: 290,
    maxWidth: 380,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
