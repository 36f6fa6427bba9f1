import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from './theme';
import { radius, space } from './tokens';

interface CardProps {
  children: ReactNode;
  /** Holds free content with padding and gaps. By default each child is a row, with dividers. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
  divider: { height: 1, backgroundColor: colors.divider },
}));
