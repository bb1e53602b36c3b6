import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { ElapsedTime } from '../../components/episode/ElapsedTime';
import { getChecklist } from '../../content';
import {
  countDueTimers,
  listVisibleTimers,
  type ActiveTimer,
} from '../../shared/episode/timers';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import {
  selectActiveTimers,
  selectRunningChecklistIds,
} from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatDuration } from '../../shared/utils/time';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

interface Props {
  checklistId: string;
  onSelectTimer: (timer: ActiveTimer) => void;
}

/**
 * The timers and the other running checklists. It sits below the list, so that
 * no row moves when it appears.
 */
export const StatusStrip = ({ checklistId, onSelectTimer }: Props) => {
  const styles = useStyles();
  const activeTimers = useAppSelector(selectActiveTimers);
  const dueCount = useClockValue(now => countDueTimers(activeTimers, now));
  const timers = listVisibleTimers(activeTimers, dueCount, checklistId);
  const otherChecklistIds = useAppSelector(selectRunningChecklistIds).filter(
    runningId => runningId !== checklistId,
  );
  if (timers.length === 0 && otherChecklistIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {timers.map(activeTimer => (
        <TimerChip
          key={activeTimer.timer.id}
          activeTimer={activeTimer}
          onPress={() => onSelectTimer(activeTimer)}
        />
      ))}
      {otherChecklistIds.map(otherId => (
        <RunningChip key={otherId} checklistId={otherId} />
      ))}
    </View>
  );
};

interface TimerChipProps {
  activeTimer: ActiveTimer;
  onPress: () => void;
}

const TimerChip = ({
  activeTimer: { timer, dueAt },
  onPress,
}: TimerChipProps) => {
  const styles = useStyles();
  const remainingSeconds = useClockValue(now =>
    Math.min(timer.durationSeconds, Math.ceil((dueAt - now) / 1000)),
  );
  const isDue = remainingSeconds <= 0;
  const duration = formatDuration(Math.abs(remainingSeconds) * 1000);
  const label = isDue ? `${timer.label} due` : timer.label;
  const status = isDue ? `${duration} ago` : `in ${duration}`;
  const color = isDue ? 'onPrimary' : 'warning';
  return (
    <Touchable
      aria-label={`${label} ${status}`}
      onPress={onPress}
      style={[styles.chip, isDue ? styles.dueChip : styles.timerChip]}
    >
      <AppText variant="caption" color={color} isInBar>
        {label}
      </AppText>
      <View style={styles.status}>
        <Icon
          name={isDue ? 'bell-ring' : 'timer-sand'}
          color={color}
          size={16}
        />
        <AppText variant="label" color={color} isInBar>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
};

const RunningChip = ({ checklistId }: { checklistId: string }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { title } = getChecklist(checklistId);
  const switchChecklist = () => {
    if (dispatch(verifyPatient('touch'))) {
      navigation.navigate('Checklist', { checklistId }, { pop: true });
    }
  };
  return (
    <Touchable
      aria-label={`Switch to ${title}`}
      onPress={switchChecklist}
      style={[styles.chip, styles.runningChip]}
    >
      <AppText variant="caption" color="onTimer" isInBar>
        {title}
      </AppText>
      <ElapsedTime checklistId={checklistId} variant="label" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  timerChip: { backgroundColor: colors.warningContainer },
  dueChip: { backgroundColor: colors.critical },
  runningChip: { backgroundColor: colors.timerBackground },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
