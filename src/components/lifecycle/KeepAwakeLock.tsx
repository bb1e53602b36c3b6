import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectHasRunningChecklist } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';

/** Keeps the screen on while any checklist runs: a timer cannot vibrate on a locked phone. */
export const KeepAwakeLock = () => {
  const { keepAwake } = useServices();
  const isAnyRunning = useAppSelector(selectHasRunningChecklist);
  useEffect(() => {
    if (isAnyRunning) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isAnyRunning, keepAwake]);
  return null;
};
