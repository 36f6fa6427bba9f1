import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isWorsening } from '../../domain/lesions/getLesionAdvice';
import type { Lesion, LesionEventType } from '../../domain/lesions/lesion';
import { EVENT_LABELS, formatLesionTitle } from '../../domain/lesions/lesionText';
import { ListRow } from '../../ui/ListRow';
import { HISTORY_ICONS } from './lesionIcons';

interface LesionEventRowProps {
  lesion: Lesion;
  type: LesionEventType | 'noticed';
}

export function LesionEventRow({ lesion, type }: LesionEventRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={HISTORY_ICONS[type]}
      tone={isWorsening(type) ? 'warning' : 'accent'}
      title={formatLesionTitle(lesion)}
      subtitle={EVENT_LABELS[type]}
      onPress={() => navigation.navigate('LesionDetail', { lesionId: lesion.id })}
    />
  );
}
