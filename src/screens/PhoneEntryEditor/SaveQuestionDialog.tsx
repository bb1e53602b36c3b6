import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EntryVersions } from '../../components/phone/EntryVersions';
import { formatDayAndTime } from '../../shared/utils/time';
import type { SaveQuestion } from './useSaveEntry';

const DIALOG_PROPS = {
  conflict: {
    title: 'Changed on another device',
    message: 'This number was changed after you opened it.',
    confirmLabel: 'Save mine',
  },
  deleted: {
    title: 'Deleted on another device',
    message: 'This number was deleted after you opened it.',
    confirmLabel: 'Add it again',
  },
  unshare: {
    title: 'Stop sharing this number?',
    message:
      'It stays on this device, and is removed from every other device that uses the institution login.',
    confirmLabel: 'Stop sharing',
    isDestructive: true,
  },
};

interface Props {
  question: SaveQuestion;
  onConfirm: (question: SaveQuestion) => void;
  onCancel: () => void;
}

export const SaveQuestionDialog = ({
  question,
  onConfirm,
  onCancel,
}: Props) => (
  <ConfirmDialog
    {...DIALOG_PROPS[question.kind]}
    onConfirm={() => onConfirm(question)}
    onCancel={onCancel}
  >
    {question.kind === 'conflict' && (
      <EntryVersions
        versions={[
          {
            caption: `Theirs, saved ${formatDayAndTime(question.storedEntry.updatedAt, Date.now())}`,
            values: question.storedEntry,
          },
          { caption: 'Yours', values: question.edit.values },
        ]}
      />
    )}
  </ConfirmDialog>
);
