import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ElapsedTime } from '../../../components/episode/ElapsedTime';
import { getChecklist } from '../../../content';
import type { ActiveTimer } from '../../../shared/episode/timers';
import { verifyPatient } from '../../../shared/redux/episodes/patientThunks';
import { resumeRun } from '../../../shared/redux/episodes/runThunks';
import {
  selectActiveTimers,
  selectRunningChecklistIds,
  selectRunStatus,
} from '../../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { sizes, spacing } from '../../../styles/spacing';
import { StatusChip } from './StatusChip';
import { TimerChips } from './TimerChips';

interface Props {
  checklistId: string;
  onSelectTimer: (timer: ActiveTimer) => void;
}

/**
 * The timers and the other running checklists. It sits below the list, so that
 * no row moves when it appears.
 */
export const StatusStrip = ({ checklistId, onSelectTimer }: Props) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasTimers = useAppSelector(
    state => selectActiveTimers(state).length > 0,
  );
  const hasEnded = useAppSelector(
    state => selectRunStatus(state, checklistId) === 'ended',
  );
  const otherChecklistIds = useAppSelector(selectRunningChecklistIds).filter(
    runningId => runningId !== checklistId,
  );
  if (!hasTimers && !hasEnded && otherChecklistIds.length === 0) {
    return null;
  }

  const switchToChecklist = (otherId: string) => {
    if (dispatch(verifyPatient('touch'))) {
      navigation.navigate('Checklist', { checklistId: otherId }, { pop: true });
    }
  };
  return (
    <View style={styles.strip}>
      {hasEnded && (
        <StatusChip
          appearance="upcoming"
          title="Ended: the clock and timers are off"
          accessibilityLabel="Ended: the clock and timers are off. Tap to resume"
          status={{ icon: 'play', text: 'Tap to resume' }}
          onPress={() => dispatch(resumeRun(checklistId))}
        />
      )}
      {hasTimers && (
        <TimerChips checklistId={checklistId} onSelect={onSelectTimer} />
      )}
      {otherChecklistIds.map(otherId => {
        const { title } = getChecklist(otherId);
        return (
          <StatusChip
            key={otherId}
            appearance="running"
            title={title}
            accessibilityLabel={`Switch to ${title}`}
            onPress={() => switchToChecklist(otherId)}
          >
            <ElapsedTime checklistId={otherId} variant="label" />
          </StatusChip>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
});
