import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectToast, toastDismissed } from '../../shared/redux/overlaysSlice';

const TOAST_DURATION_MS = 3000;
const IMPORTANT_TOAST_DURATION_MS = 8000;

/** Announces and dismisses each toast once, whichever screens or sheets show it meanwhile. */
export const ToastTimer = () => {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => dispatch(toastDismissed()),
      toast.undoAction || toast.isWarning
        ? IMPORTANT_TOAST_DURATION_MS
        : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);
  return null;
};
