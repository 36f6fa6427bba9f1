import type { ReactElement } from 'react';

import { LearnScreen } from '../screens/packs/LearnScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { SplitView } from './SplitView';

export function MoreSplitScreen(): ReactElement {
  return <SplitView list={<MoreScreen />} defaultTarget={{ name: 'VisitQuestions' }} />;
}

export function LearnSplitScreen(): ReactElement {
  return (
    <SplitView
      list={<LearnScreen />}
      defaultTarget={{ name: 'PackDetail', params: { packId: 'brushing' } }}
    />
  );
}
