import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import type { TimelineFilter } from '../../domain/timeline/timelineSources';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { kindPresentations } from './timelineKinds';

export function EmptyTimeline({ filter }: { filter: TimelineFilter }): ReactElement {
  const navigation = useNavigation();
  if (filter !== 'all') {
    const { icon, emptyTitle, emptyMessage } = kindPresentations[filter];
    return <EmptyState icon={icon} title={emptyTitle} message={emptyMessage} />;
  }
  return (
    <EmptyState
      icon={BookOpen}
      title="Nothing recorded yet"
      message="Your photos and care sessions will appear here, day by day."
    >
      <Button
        label="Go to the timer"
        icon={Timer}
        variant="secondary"
        onPress={() => {
          navigation.navigate('Tabs', { screen: 'Do' });
        }}
      />
    </EmptyState>
  );
}
