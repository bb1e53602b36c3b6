import { BottomSheet } from '../../../components/common/BottomSheet';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { getChecklist } from '../../../content';
import type { ActiveTimer } from '../../../shared/episode/timers';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { formatMinutes } from '../../../shared/utils/time';

interface Props {
  timers: ActiveTimer[];
  onSelect: (timer: ActiveTimer) => void;
  onClose: () => void;
}

export const DueTimersSheet = ({ timers, onSelect, onClose }: Props) => (
  <BottomSheet title="Timers due" onDismiss={onClose}>
    <Card isOutlined>
      {timers.map(activeTimer => (
        <DueTimerRow
          key={activeTimer.timer.id}
          activeTimer={activeTimer}
          onPress={() => {
            onClose();
            onSelect(activeTimer);
          }}
        />
      ))}
    </Card>
  </BottomSheet>
);

const DueTimerRow = ({
  activeTimer: { timer, checklistId, dueAt },
  onPress,
}: {
  activeTimer: ActiveTimer;
  onPress: () => void;
}) => {
  const overdueText = useClockValue(now => formatMinutes(now - dueAt));
  return (
    <ListRow
      icon="bell-ring"
      tone="critical"
      title={timer.label}
      subtitle={`Overdue ${overdueText} · ${getChecklist(checklistId).title}`}
      onPress={onPress}
    />
  );
};
