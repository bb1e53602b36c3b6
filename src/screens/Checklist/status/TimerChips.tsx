import { BottomSheet } from '../../../components/common/BottomSheet';
import {
  countDueTimers,
  listVisibleTimers,
  type ActiveTimer,
} from '../../../shared/episode/timers';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useEpisodeOverlay } from '../../../shared/hooks/useEpisodeOverlay';
import { useIsShortWindow } from '../../../shared/hooks/useWindowLayout';
import { selectActiveTimers } from '../../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { StatusChip } from './StatusChip';
import { TimerChip } from './TimerChip';

interface Props {
  checklistId: string;
  onSelect: (timer: ActiveTimer) => void;
}

/** A few timers, due ones first. Due timers that do not fit are counted on one more chip. */
export const TimerChips = ({ checklistId, onSelect }: Props) => {
  const chipLimit = useIsShortWindow() ? 2 : 3;
  const overflowSheet = useEpisodeOverlay('touch');
  const activeTimers = useAppSelector(selectActiveTimers);
  const dueCount = useClockValue(now => countDueTimers(activeTimers, now));
  const { due, upcoming } = listVisibleTimers(
    activeTimers,
    dueCount,
    checklistId,
  );
  const overflowCount = due.length - chipLimit;

  const renderChip = (activeTimer: ActiveTimer) => (
    <TimerChip
      key={activeTimer.timer.id}
      activeTimer={activeTimer}
      onPress={() => {
        overflowSheet.close();
        onSelect(activeTimer);
      }}
    />
  );
  return (
    <>
      {[...due, ...upcoming].slice(0, chipLimit).map(renderChip)}
      {overflowCount > 0 && (
        <StatusChip
          appearance="due"
          title="More due"
          accessibilityLabel={`${overflowCount} more due`}
          status={{ icon: 'bell-ring', text: `+${overflowCount}` }}
          onPress={() => overflowSheet.open(true)}
        />
      )}
      {overflowSheet.subject && (
        <BottomSheet title="Timers due" onDismiss={overflowSheet.close}>
          {due.map(renderChip)}
        </BottomSheet>
      )}
    </>
  );
};
