import { CommonActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { ListSelectionContext, type RouteTarget } from './listSelection';

interface RouteRowProps extends Omit<ListRowProps, 'onPress' | 'isSelected'> {
  target: RouteTarget;
}

/** Opens `target` in the detail pane beside its list or, without such a pane, over the screen. */
export function RouteRow({ target, ...rowProps }: RouteRowProps): ReactElement {
  const navigation = useNavigation();
  const selection = use(ListSelectionContext);

  function openTarget(): void {
    if (selection) selection.selectTarget(target);
    else navigation.dispatch(CommonActions.navigate(target.name, target.params));
  }

  return <ListRow {...rowProps} isSelected={selection?.isSelected(target)} onPress={openTarget} />;
}
