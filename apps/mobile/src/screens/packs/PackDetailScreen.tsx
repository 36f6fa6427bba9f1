import type { ReactElement } from 'react';

import { getPack } from '../../domain/packs/packLookup';
import type { ScreenProps } from '../../routeTypes';
import { useIsPaneRoot } from '../../ui/paneRoot';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PackArticle } from './PackArticle';

export function PackDetailScreen({ navigation, route }: ScreenProps<'PackDetail'>): ReactElement {
  // Beside the list, the header would repeat the list's own.
  const header = !useIsPaneRoot() && (
    <ScreenHeader title="Learn" onBack={() => navigation.goBack()} />
  );
  return (
    <Screen header={header}>
      <PackArticle pack={getPack(route.params.packId)} />
    </Screen>
  );
}
