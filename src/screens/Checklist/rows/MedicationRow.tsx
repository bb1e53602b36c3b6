import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { rowStyles } from '../../../components/checklist/rowStyles';
import { TimeChip } from '../../../components/checklist/TimeChip';
import { AppText } from '../../../components/common/AppText';
import { Caution } from '../../../components/common/Caution';
import { CheckboxMark } from '../../../components/common/CheckboxMark';
import { Touchable } from '../../../components/common/Touchable';
import type { MedicationItem } from '../../../content/schema';
import {
  describeMedication,
  isRelatedMedication,
  isSameRegimen,
  listDoses,
  listPatientDoses,
} from '../../../shared/episode/doses';
import { checkFirstTime } from '../../../shared/redux/episodes/checkThunks';
import { selectRecords } from '../../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { keepUnitsAttached, NO_BREAK_SPACE } from '../../../shared/utils/text';
import { formatClockTime } from '../../../shared/utils/time';
import { layoutStyles } from '../../../styles/layout';
import { DoseHistory } from './DoseHistory';
import type { RowProps } from './useItemRecords';

export const MedicationRow = memo(
  ({ checklistId, item }: RowProps<MedicationItem>) => {
    const dispatch = useAppDispatch();
    const relatedRecords = useAppSelector(
      state =>
        listPatientDoses(selectRecords(state), checklistId)
          .filter(dose => isRelatedMedication(item, dose.item))
          .map(dose => dose.record),
      shallowEqual,
    );
    const relatedDoses = listDoses(relatedRecords);
    const lastDose = relatedDoses
      .filter(dose => isSameRegimen(item, dose.item))
      .at(-1);
    const { drug, dose, route, interval, maximumDoseText, caution } =
      item.medication;

    return (
      <View>
        <Touchable
          role="checkbox"
          ignoresDoubleTap
          aria-checked={lastDose !== undefined}
          aria-label={[
            describeMedication(item),
            item.text,
            interval,
            maximumDoseText,
            caution,
            lastDose &&
              `Last given at ${formatClockTime(lastDose.record.recordedAt)}`,
          ]
            .filter(Boolean)
            .join('. ')}
          onPress={() => dispatch(checkFirstTime(checklistId, item))}
          style={[rowStyles.target, styles.target]}
        >
          <View style={[rowStyles.line, styles.line]}>
            <CheckboxMark isChecked={lastDose !== undefined} />
            <View style={layoutStyles.fill}>
              <View style={[layoutStyles.row, styles.line]}>
                <AppText variant="rowTitle" style={layoutStyles.fill}>
                  {keepUnitsAttached(drug)}
                </AppText>
                <TimeChip time={lastDose?.record.recordedAt} />
              </View>
              <AppText variant="label" color="textSecondary">
                {item.text}
              </AppText>
              <AppText variant="dose" color="medication">
                {keepUnitsAttached(dose)}{' '}
                <AppText variant="rowTitle">
                  {route.replaceAll(' ', NO_BREAK_SPACE)}
                </AppText>
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {keepUnitsAttached(interval)}
              </AppText>
              {maximumDoseText !== undefined && (
                <AppText variant="secondary" color="textSecondary">
                  {keepUnitsAttached(maximumDoseText)}
                </AppText>
              )}
            </View>
          </View>
          {caution !== undefined && <Caution text={caution} />}
        </Touchable>
        {relatedDoses.length > 0 && (
          <DoseHistory
            checklistId={checklistId}
            item={item}
            relatedDoses={relatedDoses}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  target: { paddingVertical: 12 },
  line: { alignItems: 'flex-start' },
});
