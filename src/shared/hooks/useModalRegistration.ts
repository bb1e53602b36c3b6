import { useEffect } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { modalClosed, modalOpened } from '../redux/overlaysSlice';

/** Counts the calling component as an open modal while it is mounted. */
export const useModalRegistration = (): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(modalOpened());
    return () => {
      dispatch(modalClosed());
    };
  }, [dispatch]);
};
