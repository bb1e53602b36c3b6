import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where no `Card` can wrap the rows. */
export const CardCell = ({ isFirst, isLast, children }: Props) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast ? styles.last : styles.divided,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  divided: { borderBottomWidth: 1, borderColor: colors.divider },
}));
