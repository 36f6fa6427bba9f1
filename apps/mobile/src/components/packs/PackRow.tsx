import type { ReactElement } from 'react';

import type { Pack } from '../../content/pack';
import { estimateReadingMinutes } from '../../domain/packs/packLookup';
import { RouteRow } from '../splitView/RouteRow';
import { PACK_ICONS } from './packIcons';

export function PackRow({ pack }: { pack: Pack }): ReactElement {
  return (
    <RouteRow
      icon={PACK_ICONS[pack.id]}
      title={pack.title}
      subtitle={`${pack.summary} · ${estimateReadingMinutes(pack)}\u00a0min`}
      target={{ name: 'PackDetail', params: { packId: pack.id } }}
    />
  );
}
