import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { getLesion } from '../../domain/lesions/lesionRepository';
import { formatLesionTitle } from '../../domain/lesions/lesionText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { HISTORY_ICONS } from './lesionIcons';

interface PhotoLesionRowProps {
  lesionId: string;
  /** False on a form, which the user must not leave by accident. */
  isLinked?: boolean;
}

/** Names the lesion that a photo belongs to. */
export function PhotoLesionRow({
  lesionId,
  isLinked = true,
}: PhotoLesionRowProps): ReactElement | null {
  const navigation = useNavigation();
  const lesion = useQuery(getLesion, lesionId);
  if (!lesion) return null;
  const openLesion = (): void => navigation.navigate('LesionDetail', { lesionId }, { pop: true });
  return (
    <Card>
      <ListRow
        icon={HISTORY_ICONS.noticed}
        title={formatLesionTitle(lesion)}
        subtitle="Size can’t be judged from photos"
        onPress={isLinked ? openLesion : undefined}
      />
    </Card>
  );
}
