import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { rowStyles } from '../../../components/checklist/rowStyles';
import { AppText } from '../../../components/common/AppText';
import { CheckboxMark } from '../../../components/common/CheckboxMark';
import {
  Dropdown,
  type DropdownOption,
} from '../../../components/common/Dropdown';
import { Notice } from '../../../components/common/Notice';
import { Touchable } from '../../../components/common/Touchable';
import type { LabItem } from '../../../content/schema';
import { useEpisodeOverlay } from '../../../shared/hooks/useEpisodeOverlay';
import { toggleItem } from '../../../shared/redux/episodes/checkThunks';
import {
  addRecord,
  removeRecord,
} from '../../../shared/redux/episodes/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { formatClockTime } from '../../../shared/utils/time';
import { layoutStyles } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { useItemRecords, type RowProps } from './useItemRecords';

export const LabRow = memo(({ checklistId, item }: RowProps<LabItem>) => {
  const dispatch = useAppDispatch();
  const menu = useEpisodeOverlay('change');
  const records = useItemRecords(checklistId, item);
  const lastRecord = records.at(-1);
  const result = records.filter(record => record.kind === 'lab').at(-1);
  const prompt = result && item.criticalLabPrompts?.[result.labValue];

  const selectValue = (labValue: string) => {
    dispatch(
      addRecord(checklistId, { kind: 'lab', itemId: item.id, labValue }),
    );
    const criticalPrompt = item.criticalLabPrompts?.[labValue];
    if (criticalPrompt !== undefined) {
      AccessibilityInfo.announceForAccessibility(`Critical: ${criticalPrompt}`);
    }
  };

  const options: DropdownOption[] = item.labOptions.map(labValue => {
    const isCritical = item.criticalLabPrompts?.[labValue] !== undefined;
    return {
      label: labValue,
      icon: isCritical ? 'alert-circle' : undefined,
      isCritical,
      onSelect: () => selectValue(labValue),
    };
  });
  if (result) {
    options.push({
      label: 'Remove last value',
      icon: 'backspace-outline',
      onSelect: () =>
        dispatch(
          removeRecord(result.id, `Removed ${item.text}: ${result.labValue}`),
        ),
    });
  }

  const timeText =
    lastRecord && formatClockTime((result ?? lastRecord).recordedAt);
  return (
    <View>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          ignoresDoubleTap
          aria-checked={lastRecord !== undefined}
          aria-label={
            timeText ? `${item.text}. Done at ${timeText}` : item.text
          }
          // A tap never removes a value: that takes the menu's own entry.
          onPress={() =>
            result ? menu.open(true) : dispatch(toggleItem(checklistId, item))
          }
          style={[rowStyles.target, styles.name]}
        >
          <View style={rowStyles.line}>
            <CheckboxMark isChecked={lastRecord !== undefined} />
            <View style={layoutStyles.fill}>
              <AppText variant="row">{item.text}</AppText>
              {timeText && (
                <AppText variant="caption" color="primary">
                  {timeText}
                </AppText>
              )}
            </View>
          </View>
        </Touchable>
        <View style={styles.dropdown}>
          <Dropdown
            title={item.text}
            value={result?.labValue}
            isCritical={prompt !== undefined}
            options={options}
            isOpen={menu.subject !== null}
            onOpen={() => menu.open(true)}
            onClose={menu.close}
          />
        </View>
      </View>
      {prompt !== undefined && (
        <View style={rowStyles.footer}>
          <Notice tone="critical" message={`Critical: ${prompt}`} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexBasis: 176, paddingRight: 0 },
  dropdown: {
    flexGrow: 1,
    flexBasis: 164,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
