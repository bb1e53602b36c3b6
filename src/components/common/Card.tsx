import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

interface Props extends ViewProps {
  /** For a card on a sheet, which is white too. */
  isOutlined?: boolean;
}

/** A white card that draws a divider between its children. */
export const Card = ({ isOutlined, children, style, ...viewProps }: Props) => {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isOutlined && styles.outlined, style]}
    >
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
  outlined: { borderWidth: 1, borderColor: colors.divider },
  divider: { height: 1, backgroundColor: colors.divider },
}));
