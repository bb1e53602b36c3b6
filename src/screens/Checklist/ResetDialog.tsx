import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import type { Checklist } from '../../content/schema';
import { describeMedication, listDoses } from '../../shared/episode/doses';
import { sumBloodLoss } from '../../shared/episode/itemRecords';
import { resetRun } from '../../shared/redux/episodes/runThunks';
import { selectRecords } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatVolume } from '../../shared/utils/text';
import { formatClockTime } from '../../shared/utils/time';

interface Props {
  checklist: Checklist;
  onClose: () => void;
}

export const ResetDialog = ({ checklist, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const ownRecords = records.filter(
    record => record.checklistId === checklist.id,
  );
  const hasOtherRecords = ownRecords.length < records.length;
  const bloodLossMl = sumBloodLoss(ownRecords);
  const lostLines = [
    ...listDoses(ownRecords).map(
      ({ record, item }) =>
        `${formatClockTime(record.recordedAt)} ${describeMedication(item)}`,
    ),
    ...(bloodLossMl > 0 ? [`${formatVolume(bloodLossMl)} of blood loss`] : []),
  ];
  return (
    <ConfirmDialog
      title={`Reset ${checklist.title}?`}
      message={`This clears its checks, lab values and clock, and cannot be undone.${
        hasOtherRecords ? ' What was recorded in other checklists stays.' : ''
      }`}
      confirmLabel="Reset checklist"
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        dispatch(resetRun(checklist.id));
        onClose();
      }}
    >
      {lostLines.length > 0 && (
        <Notice
          tone="critical"
          message={['It also erases:', ...lostLines].join('\n')}
        />
      )}
    </ConfirmDialog>
  );
};
