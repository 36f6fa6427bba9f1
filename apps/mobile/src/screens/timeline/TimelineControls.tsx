import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';

import { listTimelineSources } from '../../domain/timeline/timelineSources';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { kindPresentations } from './timelineKinds';
import type { Timeline } from './useTimeline';

/** The filter chips and, after a jump, the way back to newer days. */
export function TimelineControls({ timeline }: { timeline: Timeline }): ReactElement {
  const { filter, setFilter, newerAnchorDate, jumpToDate } = timeline;
  return (
    <>
      <ChipRow>
        <Chip label="All" isSelected={filter === 'all'} onPress={() => setFilter('all')} />
        {listTimelineSources('all').map(({ kind }) => (
          <Chip
            key={kind}
            label={kindPresentations[kind].label}
            isSelected={filter === kind}
            onPress={() => setFilter(kind)}
          />
        ))}
      </ChipRow>
      {newerAnchorDate !== null && (
        <ButtonRow>
          <Button
            label="Newer days"
            icon={ArrowUp}
            variant="secondary"
            onPress={() => jumpToDate(newerAnchorDate)}
          />
          <Button label="Back to latest" variant="secondary" onPress={() => jumpToDate(null)} />
        </ButtonRow>
      )}
    </>
  );
}
