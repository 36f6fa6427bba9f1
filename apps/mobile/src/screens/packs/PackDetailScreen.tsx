import type { ReactElement } from 'react';

import { getPack } from '../../domain/packs/packLookup';
import type { ScreenProps } from '../../routeTypes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PackArticle } from './PackArticle';

export function PackDetailScreen({ navigation, route }: ScreenProps<'PackDetail'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Learn" onBack={() => navigation.goBack()} />}>
      <PackArticle pack={getPack(route.params.packId)} />
    </Screen>
  );
}
