import {
  countDueTimers,
  listVisibleTimers,
} from '../../../shared/episode/timerDisplay';
import type { ActiveTimer } from '../../../shared/episode/timers';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useEpisodeOverlay } from '../../../shared/hooks/useEpisodeOverlay';
import { useIsNarrowWindow } from '../../../shared/hooks/useWindowLayout';
import { selectActiveTimers } from '../../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { DueTimersSheet } from './DueTimersSheet';
import { StatusChip } from './StatusChip';
import { TimerChip } from './TimerChip';

interface Props {
  checklistId: string;
  onSelect: (timer: ActiveTimer) => void;
}

/** A few timers, due ones first. Due timers that do not fit are counted on one more chip. */
export const TimerChips = ({ checklistId, onSelect }: Props) => {
  const chipLimit = useIsNarrowWindow() ? 2 : 3;
  const overflowSheet = useEpisodeOverlay('touch');
  const activeTimers = useAppSelector(selectActiveTimers);
  const dueCount = useClockValue(now => countDueTimers(activeTimers, now));
  const { due, upcoming } = listVisibleTimers(
    activeTimers,
    dueCount,
    checklistId,
  );
  // A count of one would take as much room as the timer that it hides.
  const shownCount = due.length === chipLimit + 1 ? due.length : chipLimit;
  const overflowCount = due.length - shownCount;

  return (
    <>
      {[...due, ...upcoming].slice(0, shownCount).map(activeTimer => (
        <TimerChip
          key={activeTimer.timer.id}
          activeTimer={activeTimer}
          onPress={() => onSelect(activeTimer)}
        />
      ))}
      {overflowCount > 0 && (
        <StatusChip
          appearance="due"
          title={`${overflowCount} more due`}
          accessibilityLabel={`${overflowCount} more due`}
          status={{ icon: 'bell-ring', text: 'Show all' }}
          onPress={() => overflowSheet.open(true)}
        />
      )}
      {overflowSheet.subject && (
        <DueTimersSheet
          timers={due}
          onSelect={onSelect}
          onClose={overflowSheet.close}
        />
      )}
    </>
  );
};
