import type { Persistor } from 'redux-persist';
import { useAppStateChange } from '../../shared/hooks/useAppStateChange';

/** Writes pending changes before the system can suspend or kill the app. */
export const StorageFlusher = ({ persistor }: { persistor: Persistor }) => {
  useAppStateChange(status => {
    if (status !== 'active') {
      persistor.flush();
    }
  });
  return null;
};
