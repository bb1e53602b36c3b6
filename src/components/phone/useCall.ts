import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { recordCall } from '../../shared/redux/episodes/recordThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import type { PhoneEntry } from '../../shared/utils/phoneEntries';
import { buildDialUrl } from '../../shared/utils/phoneNumbers';

/** `canCall` is true until the dialer says otherwise, so that Call never waits for it. */
export const useCall = (entry: PhoneEntry, onDialed: () => void) => {
  const dispatch = useAppDispatch();
  const { dialer } = useServices();
  const [refusedUrl, setRefusedUrl] = useState<string>();
  const [hasDialFailed, setHasDialFailed] = useState(false);
  const isDialingRef = useRef(false);
  const dialUrl = entry.number === '' ? null : buildDialUrl(entry);

  useEffect(() => {
    if (dialUrl !== null) {
      dialer
        .canDial(dialUrl)
        .then(canDial => canDial || setRefusedUrl(dialUrl));
    }
  }, [dialer, dialUrl]);

  const placeCall = async (): Promise<void> => {
    if (dialUrl === null || isDialingRef.current) {
      return;
    }
    isDialingRef.current = true;
    try {
      await dialer.dial(dialUrl);
    } catch {
      // iOS also rejects when the user cancels its own prompt, so only canDial removes Call.
      setHasDialFailed(true);
      return;
    } finally {
      isDialingRef.current = false;
    }
    dispatch(recordCall(entry.label));
    onDialed();
  };

  return {
    canCall: dialUrl !== null && dialUrl !== refusedUrl,
    hasDialFailed,
    placeCall,
  };
};
