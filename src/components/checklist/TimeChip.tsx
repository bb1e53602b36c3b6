import { AppText } from '../common/AppText';
import { formatClockTime } from '../../shared/utils/time';
import { spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

/** Without a `time` it is invisible and keeps its width, so that a check rewraps no text. */
export const TimeChip = ({ time }: { time: number | undefined }) => {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color="primary"
      isCentered
      isInBar
      style={[styles.chip, time !== undefined && styles.filled]}
    >
      {time !== undefined && formatClockTime(time)}
    </AppText>
  );
};

const useStyles = createThemedStyles(colors => ({
  chip: {
    minWidth: 46,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.primaryContainer },
}));
