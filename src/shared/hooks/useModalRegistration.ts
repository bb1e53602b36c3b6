import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '../redux/hooks';
import { modalClosed, modalOpened } from '../redux/overlaysSlice';

/** Counts the calling component as an open modal while it is mounted, and closes the keyboard, which would cover it. */
export const useModalRegistration = (): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    Keyboard.dismiss();
    dispatch(modalOpened());
    return () => {
      dispatch(modalClosed());
    };
  }, [dispatch]);
};
