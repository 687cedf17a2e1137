import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from './layout';
import { createStyles } from './theme';
import { radii } from './tokens';

interface CardProps extends ViewProps {
  /** Removes the padding and draws a line between children, for a list of rows. */
  divided?: boolean;
}

export function Card({ divided, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, !divided && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: isDesktop ? 16 : 12, gap: 8 },
}));
