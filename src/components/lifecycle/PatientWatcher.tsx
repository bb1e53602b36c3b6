import { useLayoutEffect } from 'react';
import { useAppStateChange } from '../../shared/hooks/useAppStateChange';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectHasReadKey } from '../../shared/redux/persistence/storageSlice';

/** Applies run expiry and the patient question once the episodes are read, and on each return to the foreground. */
export const PatientWatcher = () => {
  const dispatch = useAppDispatch();
  const hasReadEpisodes = useAppSelector(state =>
    selectHasReadKey(state, 'episodes'),
  );

  // A layout effect, so that no frame shows a stored run before the question.
  useLayoutEffect(() => {
    if (hasReadEpisodes) {
      dispatch(verifyPatient('open'));
    }
  }, [dispatch, hasReadEpisodes]);

  useAppStateChange(status => {
    if (status === 'active') {
      dispatch(verifyPatient('open'));
    }
  });
  return null;
};
