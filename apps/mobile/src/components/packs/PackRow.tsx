import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Pack } from '../../content/pack';
import { estimateReadingMinutes } from '../../domain/packs/packLookup';
import { ListRow } from '../../ui/ListRow';
import { PACK_ICONS } from './packIcons';

interface PackRowProps {
  pack: Pack;
  /** Replaces the navigation to the pack's own screen. */
  onPress?: () => void;
  isSelected?: boolean;
}

export function PackRow({ pack, onPress, isSelected }: PackRowProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={PACK_ICONS[pack.id]}
      title={pack.title}
      subtitle={`${pack.summary} · ${estimateReadingMinutes(pack)}\u00a0min`}
      aria-selected={isSelected}
      onPress={onPress ?? (() => navigate('PackDetail', { packId: pack.id }))}
    />
  );
}
