import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[useStyles().card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export const Divider = memo(function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
});

const useStyles = createUseStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
