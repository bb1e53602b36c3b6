import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

/** A white card that draws a divider between its children. */
export const Card = ({ children, style, ...viewProps }: ViewProps) => {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
