import { AppButton } from '../../components/common/AppButton';
import type { ScreenProps } from '../../routes/routes';
import { FileGuide } from './FileGuide';
import { ImportFrame } from './ImportFrame';
import { PreviewStep } from './PreviewStep';
import { ResultSummary } from './ResultSummary';
import { useImport } from './useImport';

export const ImportScreen = ({ navigation }: ScreenProps<'Import'>) => {
  const { step, isBusy, errorMessage, chooseFile, confirmPreview } =
    useImport();

  if (step.name === 'preview') {
    return (
      <PreviewStep
        key={step.preview.id}
        fileName={step.fileName}
        preview={step.preview}
        isBusy={isBusy}
        errorMessage={errorMessage}
        onChooseFile={chooseFile}
        onConfirm={confirmPreview}
      />
    );
  }
  if (step.name === 'result') {
    return (
      <ImportFrame
        button={<AppButton label="Done" isLarge onPress={navigation.goBack} />}
      >
        <ResultSummary preview={step.preview} result={step.result} />
      </ImportFrame>
    );
  }
  return (
    <ImportFrame
      errorMessage={errorMessage}
      button={
        <AppButton
          label={isBusy ? 'Reading the file' : 'Choose file'}
          icon="file-upload-outline"
          isLarge
          isLoading={isBusy}
          onPress={chooseFile}
        />
      }
    >
      <FileGuide />
    </ImportFrame>
  );
};
