import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectRunStatus } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';

export const useKeepAwakeWhileRunning = (checklistId: string): void => {
  const { keepAwake } = useServices();
  const isRunning = useAppSelector(
    state => selectRunStatus(state, checklistId) === 'running',
  );
  useFocusEffect(
    useCallback(() => {
      if (isRunning) {
        keepAwake.activate();
        return () => keepAwake.deactivate();
      }
    }, [isRunning, keepAwake]),
  );
};
