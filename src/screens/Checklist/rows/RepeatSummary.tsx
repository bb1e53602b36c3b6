import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import {
  formatClockTime,
  formatMinutes,
  MINUTE_MS,
} from '../../../shared/utils/time';
import { spacing } from '../../../styles/spacing';

interface Props {
  countText: string;
  lastAt: number;
  /** The buttons that add or remove a record. */
  children?: ReactNode;
}

export const RepeatSummary = ({ countText, lastAt, children }: Props) => (
  <View style={styles.line}>
    <View accessible style={styles.text}>
      <AppText variant="button">{countText}</AppText>
      <TimeSince time={lastAt} />
    </View>
    {children}
  </View>
);

const TimeSince = ({ time }: { time: number }) => {
  const age = useClockValue(now =>
    now - time < MINUTE_MS ? 'just now' : `${formatMinutes(now - time)} ago`,
  );
  return (
    <AppText variant="secondary" color="textSecondary">
      {`Last ${formatClockTime(time)}, ${age}`}
    </AppText>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: 96 },
});
