import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { LESION_LOCATIONS } from '../../database/schema/lesions';
import type { LesionLocation } from '../../domain/lesions/lesion';
import { LOCATION_TEXTS } from '../../domain/lesions/lesionText';
import { findLocationAt, MAP_SIZE } from '../../domain/lesions/mouthRegions';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { layout, space } from '../../ui/tokens';
import { MouthIllustration } from './MouthIllustration';

interface LocationPickerProps {
  location: LesionLocation | null;
  onChange: (location: LesionLocation) => void;
}

/** On a phone the whole map, and the start of the next field, fit above the save button. */
const MAX_MAP_WIDTHS = { small: 248, large: 400 };

/** The mouth map, and a list of the same locations for screen readers and imprecise taps. */
export function LocationPicker({ location, onChange }: LocationPickerProps): ReactElement {
  const { haptics } = useSharedState();
  const { width: windowWidth, height: windowHeight, isWide } = useAppWindow();
  const [isListOpen, setIsListOpen] = useState(false);
  const maxMapWidth = MAX_MAP_WIDTHS[isWide && windowHeight > windowWidth ? 'large' : 'small'];
  const mapWidth = Math.min(maxMapWidth, windowWidth - 2 * (layout.screenMargin + space.sm));
  const mapScale = MAP_SIZE.width / mapWidth;

  useChangeAnnouncement(location && LOCATION_TEXTS[location].label);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      haptics.playHaptic('selection');
      onChange(
        findLocationAt({
          x: x * mapScale - MAP_SIZE.width / 2,
          y: y * mapScale - MAP_SIZE.height / 2,
        }),
      );
    });

  return (
    <>
      <Card>
        <ListRow
          title={location ? LOCATION_TEXTS[location].label : 'Tap the place on the map'}
          subtitle={location ? 'Change it on the map or from a list' : 'Or choose from a list'}
          trailing={<Icon icon={List} color="accent" />}
          onPress={() => setIsListOpen(true)}
        />
        <View style={styles.map}>
          <View aria-hidden style={styles.sides}>
            <View style={styles.side}>
              <Icon icon={ArrowLeft} size={16} color="accent" />
              <AppText variant="label" color="accent" style={styles.sideLabel}>
                Your left
              </AppText>
            </View>
            <View style={styles.side}>
              <AppText variant="label" color="accent" align="right" style={styles.sideLabel}>
                Your right
              </AppText>
              <Icon icon={ArrowRight} size={16} color="accent" />
            </View>
          </View>
          <GestureDetector gesture={tap}>
            <View
              accessible
              collapsable={false}
              role="img"
              aria-label="Mouth map, as in a mirror: your left is on the left"
            >
              <MouthIllustration selectedLocation={location} width={mapWidth} />
            </View>
          </GestureDetector>
        </View>
      </Card>
      {isListOpen && (
        <Sheet title="Where is it?" onClose={() => setIsListOpen(false)}>
          <AppText variant="secondary" color="textSecondary">
            Left and right are your own.
          </AppText>
          <Card>
            {LESION_LOCATIONS.map((option) => (
              <CheckRow
                key={option}
                role="radio"
                title={LOCATION_TEXTS[option].label}
                isChecked={option === location}
                onChange={() => {
                  onChange(option);
                  setIsListOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

// A right-to-left locale reverses rows but not the drawing, which would swap the side labels.
const LEFT_TO_RIGHT = I18nManager.getConstants().isRTL ? 'row-reverse' : 'row';

const styles = StyleSheet.create({
  map: { alignItems: 'center', paddingVertical: space.md },
  sides: {
    alignSelf: 'stretch',
    flexDirection: LEFT_TO_RIGHT,
    justifyContent: 'space-between',
    gap: space.lg,
    paddingHorizontal: space.md,
  },
  side: { flexShrink: 1, flexDirection: LEFT_TO_RIGHT, alignItems: 'center', gap: space.xs },
  sideLabel: { flexShrink: 1 },
});
