import { useCallback, useState } from 'react';
import type { QuestionTrigger } from '../episode/patientQuestion';
import { verifyPatient } from '../redux/episodes/patientThunks';
import { selectIsPatientQuestionOpen } from '../redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../redux/hooks';

interface EpisodeOverlay<Subject> {
  /** What the overlay is open for, or null while it is closed. */
  subject: Subject | null;
  open: (subject: Subject) => void;
  close: () => void;
}

/**
 * The state of a sheet, menu or dialog that shows the active episode. It opens
 * only when `verifyPatient` passes, and closes when the patient question opens.
 */
export const useEpisodeOverlay = <Subject = true>(
  trigger: QuestionTrigger,
): EpisodeOverlay<Subject> => {
  const dispatch = useAppDispatch();
  const [subject, setSubject] = useState<Subject | null>(null);
  const mustClose = useAppSelector(
    state => subject !== null && selectIsPatientQuestionOpen(state),
  );
  if (mustClose) {
    setSubject(null);
  }
  const open = useCallback(
    (nextSubject: Subject) => {
      if (dispatch(verifyPatient(trigger))) {
        setSubject(nextSubject);
      }
    },
    [dispatch, trigger],
  );
  const close = useCallback(() => setSubject(null), []);
  return { subject, open, close };
};
