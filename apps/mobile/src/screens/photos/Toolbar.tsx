import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Icon, type IconComponent } from '../../ui/Icon';
import { useIsTextLarge } from '../../ui/textSize';
import { createStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

interface ToolbarProps {
  tools: { icon: IconComponent; label: string; onPress: () => void }[];
  isDisabled?: boolean;
}

export function Toolbar({ tools, isDisabled }: ToolbarProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {tools.map(({ icon, label, onPress }) => (
        <AppPressable
          key={label}
          isDisabled={isDisabled}
          onPress={onPress}
          style={[styles.tool, !isTextLarge && styles.equalTool]}
        >
          <Icon icon={icon} size={22} color="accent" />
          <AppText variant="caption">{label}</AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md - 2,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  equalTool: { flexBasis: 0 },
}));
