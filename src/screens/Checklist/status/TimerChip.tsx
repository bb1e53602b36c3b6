import type { ActiveTimer } from '../../../shared/episode/timers';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { formatDuration } from '../../../shared/utils/time';
import { StatusChip } from './StatusChip';

interface Props {
  activeTimer: ActiveTimer;
  onPress: () => void;
}

export const TimerChip = ({
  activeTimer: { timer, dueAt },
  onPress,
}: Props) => {
  const remainingSeconds = useClockValue(now =>
    Math.min(timer.durationSeconds, Math.ceil((dueAt - now) / 1000)),
  );
  const isDue = remainingSeconds <= 0;
  const duration = formatDuration(Math.abs(remainingSeconds) * 1000);
  const title = isDue ? `${timer.label} due` : timer.label;
  const text = isDue ? `${duration} late` : `${duration} left`;
  return (
    <StatusChip
      appearance={isDue ? 'due' : 'upcoming'}
      title={title}
      accessibilityLabel={`${title} ${text}`}
      status={{ icon: isDue ? 'bell-ring' : 'timer-sand', text }}
      onPress={onPress}
    />
  );
};
