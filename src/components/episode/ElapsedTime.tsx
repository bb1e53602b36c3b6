import { StyleSheet, View } from 'react-native';
import { getElapsedMs, isRunning } from '../../shared/episode/runs';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { selectRun } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { formatDuration } from '../../shared/utils/time';
import { spacing } from '../../styles/spacing';
import type { TextVariant } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  checklistId: string;
  variant?: TextVariant;
}

/** For a dark background. It always has the timer icon, so that it is not read as a clock time. */
export const ElapsedTime = ({ checklistId, variant = 'headline' }: Props) => {
  const run = useAppSelector(state => selectRun(state, checklistId));
  const text = useClockValue(now =>
    formatDuration(run ? getElapsedMs(run, now) : 0),
  );
  const hasEnded = run !== undefined && !isRunning(run);
  const isLarge = variant === 'headline';
  return (
    <View style={styles.row}>
      <Icon
        name={hasEnded ? 'timer-stop-outline' : 'timer-outline'}
        color="timerAccent"
        size={isLarge ? 22 : 16}
      />
      <AppText
        role="timer"
        aria-label={`Elapsed ${text}${hasEnded ? ', ended' : ''}`}
        variant={variant}
        color="onTimer"
        isInBar
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
