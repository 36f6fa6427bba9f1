import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { useIsTextLarge } from './textSize';
import { createStyles } from './theme';
import { space } from './tokens';
import type { Tone } from './tones';

type PressProps = Omit<ComponentProps<typeof AppPressable>, 'children' | 'style' | 'feedback'>;

export interface ListRowProps extends PressProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. It moves under the title when space runs out. */
  value?: string;
  /** Left out at large text sizes, where words need its width. */
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Decoration inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area, so that screen readers can reach it. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Marks the row whose screen is open in the pane beside the list. */
  isSelected?: boolean;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  isSelected,
  hasChevron = Boolean(onPress) && !trailing && !accessory,
  ...pressProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={[styles.titles, isTextLarge && styles.fullWidthTitles]}>
            <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="secondary" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {value ? (
            <AppText variant="secondary" color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="outline" />}
    </>
  );
  return (
    <View style={[styles.container, isSelected && styles.selected]}>
      {onPress ? (
        <AppPressable
          aria-selected={isSelected}
          {...pressProps}
          feedback="highlight"
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: 'row' },
  selected: { backgroundColor: colors.surfaceSelected },
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
  },
  body: { flex: 1, gap: space.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '58%', gap: 1 },
  fullWidthTitles: { flexBasis: '100%' },
  value: { flexShrink: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingEnd: space.md },
}));
