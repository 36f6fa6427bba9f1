import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import type { TimelineKind } from '../../domain/timeline/timelineSources';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { kindPresentations } from './timelineKinds';

const MARKER_SIZE = 11;

interface CalendarDayProps {
  localDate: string;
  kinds: readonly TimelineKind[];
  isSelected: boolean;
  onSelect: (localDate: string) => void;
}

export function CalendarDay({
  localDate,
  kinds,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { dateFormatter } = useSharedState();
  const hasEntries = kinds.length > 0;
  const presentations = kinds.map((kind) => kindPresentations[kind]);
  const summary = hasEntries ? presentations.map(({ label }) => label).join(', ') : 'No entries';
  return (
    <AppPressable
      aria-label={`${dateFormatter.formatDate(localDate, 'full')}: ${summary}`}
      aria-selected={isSelected}
      isDisabled={!hasEntries}
      onPress={() => {
        onSelect(localDate);
      }}
      style={[
        styles.day,
        kinds.includes('photos') && styles.photoDay,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText
        variant={hasEntries ? 'label' : 'secondary'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {Number(localDate.slice(8))}
      </AppText>
      <View style={styles.markers}>
        {presentations.map(({ label, icon }) => (
          <Icon
            key={label}
            icon={icon}
            size={MARKER_SIZE}
            strokeWidth={2.6}
            color={isSelected ? 'onAccent' : 'accent'}
          />
        ))}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
  },
  photoDay: { backgroundColor: colors.accentContainer },
  selectedDay: { backgroundColor: colors.accent },
  markers: { height: MARKER_SIZE, flexDirection: 'row', gap: 2 },
}));
