import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { formatClockTime, formatMinutes } from '../../../shared/utils/time';
import { spacing } from '../../../styles/spacing';

interface Props {
  /** Names the row for a screen reader. */
  subject: string;
  summary: string;
  lastAt: number;
  repeatLabel: string;
  onRepeat: () => void;
  removeLabel: string;
  onRemove: () => void;
}

export const RepeatControls = ({
  subject,
  summary,
  lastAt,
  repeatLabel,
  onRepeat,
  removeLabel,
  onRemove,
}: Props) => (
  <>
    <RepeatSummary summary={summary} lastAt={lastAt} />
    <View style={styles.line}>
      <AppButton
        label={removeLabel}
        accessibilityLabel={`${removeLabel}: ${subject}`}
        variant="text"
        color="textSecondary"
        onPress={onRemove}
        style={styles.remove}
      />
      <AppButton
        label={repeatLabel}
        accessibilityLabel={`${repeatLabel}: ${subject}`}
        variant="outlined"
        onPress={onRepeat}
      />
    </View>
  </>
);

export const RepeatSummary = ({
  summary,
  lastAt,
}: Pick<Props, 'summary' | 'lastAt'>) => (
  <View style={styles.line}>
    <AppText variant="button">{summary}</AppText>
    <TimeSince time={lastAt} />
  </View>
);

const TimeSince = ({ time }: { time: number }) => {
  const age = useClockValue(now => formatMinutes(now - time));
  return (
    <AppText variant="secondary" color="textSecondary">
      {`Last ${formatClockTime(time)}, ${age} ago`}
    </AppText>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  remove: { marginLeft: -spacing.md },
});
