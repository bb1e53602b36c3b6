import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectIsStorageLoading } from '../../shared/redux/persistence/storageSlice';

const STORAGE_TIMEOUT_MS = 1500;

/** Holds the splash screen until storage has been read, or has taken too long. */
export const LaunchGate = ({ children }: { children: ReactNode }) => {
  const { splashScreen } = useServices();
  const isStorageLoading = useAppSelector(selectIsStorageLoading);
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && !isStorageLoading) {
    setIsOpen(true);
  }

  useEffect(() => {
    if (isOpen) {
      splashScreen.hide();
      return;
    }
    const timeoutId = setTimeout(() => setIsOpen(true), STORAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, splashScreen]);

  return isOpen ? children : null;
};
