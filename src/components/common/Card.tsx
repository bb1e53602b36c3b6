import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

interface Props {
  /** For a card on a sheet, which has the same surface color. */
  isOutlined?: boolean;
  children: ReactNode;
}

/** A surface that draws a divider between its children. */
export const Card = ({ isOutlined, children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOutlined && styles.outlined]}>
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
