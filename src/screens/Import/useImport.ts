import { useRef, useState } from 'react';
import { getApiFailure } from '../../services/api/apiError';
import type { ImportPreview, ImportResult } from '../../services/api/types';
import { useServices } from '../../services/ServicesContext';
import type { PickedDocument } from '../../services/types';
import { useAppDispatch } from '../../shared/redux/hooks';
import { sendRequest } from '../../shared/redux/phoneBook/sessionThunks';
import { confirmImport } from '../../shared/redux/phoneBook/sharedEntryThunks';
import { describeFailure } from '../../shared/utils/failureMessages';

const MAXIMUM_FILE_BYTES = 2 * 1024 * 1024;

type ImportStep =
  | { name: 'choose' }
  | { name: 'preview'; fileName: string; preview: ImportPreview }
  | { name: 'result'; preview: ImportPreview; result: ImportResult };

export const useImport = () => {
  const dispatch = useAppDispatch();
  const { documentPicker } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isPickingRef = useRef(false);

  /** A failure keeps the current step. */
  const advanceStep = async (loadStep: () => Promise<ImportStep>) => {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      setStep(await loadStep());
    } catch (error) {
      const failure = getApiFailure(error);
      setErrorMessage(
        failure.kind === 'notFound'
          ? 'This preview has expired. Choose the file again.'
          : describeFailure(failure),
      );
    }
    setIsBusy(false);
  };

  const uploadFile = async (file: PickedDocument) => {
    setStep({ name: 'choose' });
    if ((file.sizeBytes ?? 0) > MAXIMUM_FILE_BYTES) {
      setErrorMessage(describeFailure({ kind: 'tooLarge' }));
      return;
    }
    await advanceStep(async () => ({
      name: 'preview',
      fileName: file.name,
      preview: await dispatch(
        sendRequest((api, token) => api.previewImport(token, file)),
      ),
    }));
  };

  const chooseFile = async () => {
    // The native picker rejects a call while it is open.
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const file = await documentPicker
      .pickSpreadsheet()
      .catch(() =>
        setErrorMessage('The file could not be opened. Choose it again.'),
      );
    isPickingRef.current = false;
    if (file) {
      await uploadFile(file);
    }
  };

  const confirmPreview = (preview: ImportPreview, rowNumbers: number[]) =>
    advanceStep(async () => ({
      name: 'result',
      preview,
      result: await dispatch(confirmImport(preview.id, rowNumbers)),
    }));

  return { step, isBusy, errorMessage, chooseFile, confirmPreview };
};
