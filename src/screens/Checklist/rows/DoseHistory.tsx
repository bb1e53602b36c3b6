import { StyleSheet, View } from 'react-native';
import { rowStyles } from '../../../components/checklist/rowStyles';
import { AppButton } from '../../../components/common/AppButton';
import { Notice } from '../../../components/common/Notice';
import { getChecklist } from '../../../content';
import type { MedicationItem } from '../../../content/schema';
import {
  describeDoseCount,
  describeMedication,
  getLastDoseWarning,
  getNextDoseWarning,
  isCountedTogether,
  isSameRegimen,
  type Dose,
} from '../../../shared/episode/doses';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { checkItem } from '../../../shared/redux/episodes/checkThunks';
import { removeRecord } from '../../../shared/redux/episodes/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { formatClockTime } from '../../../shared/utils/time';
import { spacing } from '../../../styles/spacing';
import { RepeatSummary } from './RepeatSummary';
import type { RowProps } from './useItemRecords';

interface Props extends RowProps<MedicationItem> {
  /** The patient's doses of this drug or dose group, from every checklist. */
  relatedDoses: Dose[];
}

export const DoseHistory = ({ checklistId, item, relatedDoses }: Props) => {
  const dispatch = useAppDispatch();
  const countedDoses = relatedDoses.filter(dose =>
    isCountedTogether(item, dose.item),
  );
  const lastCountedAt = countedDoses.at(-1)?.record.recordedAt;
  const lastOwnDose = relatedDoses
    .filter(dose => isSameRegimen(item, dose.item))
    .at(-1);
  const otherDoses = relatedDoses.filter(dose => dose.item.id !== item.id);
  const lastDoseWarning =
    countedDoses.at(-1) === lastOwnDose &&
    getLastDoseWarning(item, countedDoses);

  return (
    <View style={rowStyles.footer}>
      {otherDoses.length > 0 && (
        <Notice
          tone="medication"
          icon="pill"
          message={otherDoses
            .map(dose => describeOtherDose(dose, checklistId))
            .join('\n')}
        />
      )}
      <NextDoseWarning item={item} countedDoses={countedDoses} />
      {lastCountedAt !== undefined && (
        <RepeatSummary
          countText={describeDoseCount(item, countedDoses.length)}
          lastAt={lastCountedAt}
        >
          {lastOwnDose && (
            <AppButton
              label="Given again"
              ignoresDoubleTap
              accessibilityLabel={`Given again: ${describeMedication(item)}`}
              variant="outlined"
              onPress={() => dispatch(checkItem(checklistId, item))}
            />
          )}
        </RepeatSummary>
      )}
      {lastDoseWarning && <Notice tone="critical" message={lastDoseWarning} />}
      {lastOwnDose && <RemoveDoseButton dose={lastOwnDose} />}
    </View>
  );
};

const describeOtherDose = (
  { record, item }: Dose,
  checklistId: string,
): string => {
  const location =
    record.checklistId === checklistId
      ? ''
      : ` in ${getChecklist(record.checklistId).title}`;
  return `Given ${formatClockTime(record.recordedAt)}${location}: ${describeMedication(item)}`;
};

const NextDoseWarning = ({
  item,
  countedDoses,
}: {
  item: MedicationItem;
  countedDoses: Dose[];
}) => {
  const warning = useClockValue(now =>
    getNextDoseWarning(item, countedDoses, now),
  );
  return warning && <Notice icon="clock-alert-outline" message={warning} />;
};

const RemoveDoseButton = ({ dose: { record, item } }: { dose: Dose }) => {
  const dispatch = useAppDispatch();
  const message = `Removed the ${formatClockTime(record.recordedAt)} dose of ${item.medication.drug}`;
  return (
    <AppButton
      label="Remove last dose"
      accessibilityLabel={`Remove last dose: ${describeMedication(item)}`}
      icon="undo-variant"
      ignoresDoubleTap
      variant="text"
      color="textSecondary"
      onPress={() => dispatch(removeRecord(record.id, message))}
      style={styles.removeButton}
    />
  );
};

const styles = StyleSheet.create({
  removeButton: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginVertical: -spacing.sm,
  },
});
