import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { removeDuplicateTimers } from '../../shared/episode/timerDisplay';
import { selectActiveTimers } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';

/** Vibrates when a timer becomes due, whichever screen is open. */
export const DueTimerAlert = () => {
  const { haptics } = useServices();
  const timers = useAppSelector(selectActiveTimers);

  useEffect(() => {
    const now = Date.now();
    const timeoutIds = removeDuplicateTimers(timers)
      .filter(({ dueAt }) => dueAt > now)
      .map(({ timer, dueAt }) =>
        setTimeout(() => {
          haptics.playAlert();
          AccessibilityInfo.announceForAccessibility(`${timer.label} due`);
        }, dueAt - now),
      );
    return () => timeoutIds.forEach(clearTimeout);
  }, [haptics, timers]);

  return null;
};
