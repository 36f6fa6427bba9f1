import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareSession } from '../../database/schema/careSessions';
import { isEditableDate } from '../../domain/careSessions/careSessionForm';
import { getSessionDetails, getSessionTitle } from '../../domain/careSessions/careSessionText';
import { CheckMark } from '../../ui/CheckMark';
import { ListRow } from '../../ui/ListRow';
import { useCareDate } from './useCareDate';

/** A row for a card. It opens the editor while the session is within the last 14 days. */
export function CareSessionRow({ session }: { session: CareSession }): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const isEditable = isEditableDate(session.localDate, useCareDate());
  const openEditor = (): void =>
    navigation.navigate('CareSessionEditor', { sessionId: session.id });

  return (
    <ListRow
      title={getSessionTitle(session)}
      subtitle={getSessionDetails(session)}
      value={dateFormatter.formatTime(session.startedAt)}
      leading={<CheckMark isChecked isSubtle={session.status === 'partial'} />}
      hasChevron={false}
      accessibilityHint="Opens the session for editing"
      onPress={isEditable ? openEditor : undefined}
    />
  );
}
