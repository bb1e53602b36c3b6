import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export const useAppStateChange = (
  listener: (status: AppStateStatus) => void,
): void => {
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      onChange(status),
    );
    return () => subscription.remove();
  }, []);
};
