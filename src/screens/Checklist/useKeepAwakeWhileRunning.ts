import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectRunStatus } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';

// During an escalation the new checklist gains focus before the old one loses
// it, so the screen may sleep only when no checklist holds the lock.
let lockCount = 0;

export const useKeepAwakeWhileRunning = (checklistId: string): void => {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  const isRunning = useAppSelector(
    state => selectRunStatus(state, checklistId) === 'running',
  );
  useEffect(() => {
    if (!isFocused || !isRunning) {
      return;
    }
    lockCount += 1;
    keepAwake.activate();
    return () => {
      lockCount -= 1;
      if (lockCount === 0) {
        keepAwake.deactivate();
      }
    };
  }, [isFocused, isRunning, keepAwake]);
};
