import { useState } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import {
  listTimelineDates,
  type TimelineDates,
  type TimelinePosition,
} from '../../domain/timeline/timelineRepository';
import type { TimelineFilter } from '../../domain/timeline/timelineSources';

export interface Timeline extends TimelineDates {
  filter: TimelineFilter;
  /** Changes with each jump, even one to the date that the list already starts at. */
  jumpCount: number;
  /** The date at the top of the viewport. */
  topDate: string | undefined;
  setTopDate: (localDate: string | undefined) => void;
  setFilter: (filter: TimelineFilter) => void;
  /** Starts the list at `anchorDate`, or at the latest entry for null. */
  jumpToDate: (anchorDate: string | null) => void;
  loadOlderDates: () => void;
}

export function useTimeline(): Timeline {
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const [position, setPosition] = useState<TimelinePosition>({
    anchorDate: null,
    cursorDate: null,
  });
  const [jumpCount, setJumpCount] = useState(0);
  const [topDate, setTopDate] = useState<string>();
  const timelineDates = useQuery(listTimelineDates, filter, position);

  // An anchor at the latest entry would hide the entries that are added after it.
  if (position.anchorDate !== null && timelineDates.newerAnchorDate === null) {
    setPosition({ ...position, anchorDate: null });
  }

  return {
    ...timelineDates,
    filter,
    jumpCount,
    topDate: timelineDates.dates.find((date) => date === topDate) ?? timelineDates.dates[0],
    setTopDate,
    setFilter: (nextFilter) => {
      setFilter(nextFilter);
      setTopDate(undefined);
      setPosition({ ...position, cursorDate: null });
    },
    jumpToDate: (anchorDate) => {
      setPosition({ anchorDate, cursorDate: null });
      setJumpCount(jumpCount + 1);
      setTopDate(undefined);
    },
    loadOlderDates: () => {
      if (!timelineDates.hasOlderDates) return;
      setPosition({ ...position, cursorDate: timelineDates.dates.at(-1) ?? null });
    },
  };
}
