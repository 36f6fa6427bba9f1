import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '../../ui/tokens';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineControls } from './TimelineControls';
import { TimelineDay } from './TimelineDay';
import type { Timeline } from './useTimeline';

interface TimelineListProps {
  timeline: Timeline;
  /** Scrolls with the list, above the filter chips. */
  leadingContent?: ReactNode;
}

export function TimelineList({ timeline, leadingContent }: TimelineListProps): ReactElement {
  const { dates, filter, jumpCount, loadOlderDates, setTopDate } = timeline;
  const isJournalEmpty =
    filter === 'all' && dates.length === 0 && timeline.newerAnchorDate === null;
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [jumpCount]);

  return (
    <FlashList
      ref={listRef}
      data={dates}
      extraData={filter}
      keyExtractor={(localDate) => localDate}
      renderItem={({ item }) => <TimelineDay localDate={item} filter={filter} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {leadingContent}
          {!isJournalEmpty && <TimelineControls timeline={timeline} />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyTimeline filter={filter} />
        </View>
      }
      // A new day must appear at the top of the list instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadOlderDates}
      onViewableItemsChanged={({ viewableItems }) => setTopDate(viewableItems[0]?.item)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenMargin, paddingBottom: space.md },
  empty: { paddingTop: 2 * space.xxxl },
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
});
