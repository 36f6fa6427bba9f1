import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { getLesionAdvice } from '../../domain/lesions/getLesionAdvice';
import { getClosure, type LesionWithEvents } from '../../domain/lesions/lesion';
import { formatLesionStatus, formatLesionTitle } from '../../domain/lesions/lesionText';
import { ListRow } from '../../ui/ListRow';
import { HISTORY_ICONS } from './lesionIcons';

export function LesionRow({ lesion }: { lesion: LesionWithEvents }): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const closure = getClosure(lesion);
  const needsDentist = !closure && getLesionAdvice(lesion, currentDate).action === 'seeDentist';
  return (
    <ListRow
      icon={HISTORY_ICONS[closure?.outcome ?? 'noticed']}
      tone={needsDentist ? 'warning' : 'accent'}
      title={formatLesionTitle(lesion)}
      subtitle={formatLesionStatus(dateFormatter, lesion, currentDate)}
      onPress={() => navigation.navigate('LesionDetail', { lesionId: lesion.id })}
    />
  );
}
