import { memo } from 'react';
import { View } from 'react-native';
import { rowStyles } from '../../../components/checklist/rowStyles';
import { TimeChip } from '../../../components/checklist/TimeChip';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { Caution } from '../../../components/common/Caution';
import { CheckboxMark } from '../../../components/common/CheckboxMark';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import type { ActionItem, ConsiderItem } from '../../../content/schema';
import {
  checkFirstTime,
  checkItem,
  toggleItem,
} from '../../../shared/redux/episodes/checkThunks';
import { removeRecord } from '../../../shared/redux/episodes/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { keepUnitsAttached } from '../../../shared/utils/text';
import { formatClockTime } from '../../../shared/utils/time';
import { layoutStyles } from '../../../styles/layout';
import { RepeatSummary } from './RepeatSummary';
import { useItemRecords, type RowProps } from './useItemRecords';

interface Props extends RowProps<ActionItem | ConsiderItem> {
  /** Called instead of a check when the action gives a drug. */
  onOpenDoses?: (item: ActionItem) => void;
}

export const CheckRow = memo(({ checklistId, item, onOpenDoses }: Props) => {
  const dispatch = useAppDispatch();
  const records = useItemRecords(checklistId, item);
  const action = 'stageId' in item ? item : undefined;
  const givesDrug = action?.medicationItemIds !== undefined;
  const checkedAt = records[0]?.recordedAt;
  const lastRecord = records.at(-1);
  const isChecked = checkedAt !== undefined;

  const handlePress = () => {
    if (givesDrug) {
      onOpenDoses?.(action);
    } else if (action?.isRepeatable) {
      dispatch(checkFirstTime(checklistId, item));
    } else {
      dispatch(toggleItem(checklistId, item));
    }
  };

  return (
    <View>
      <Touchable
        role="checkbox"
        ignoresDoubleTap
        aria-checked={isChecked}
        aria-label={[
          item.text,
          item.detail,
          action?.caution,
          isChecked && `Done at ${formatClockTime(checkedAt)}`,
        ]
          .filter(Boolean)
          .join('. ')}
        accessibilityHint={givesDrug ? 'Opens the doses' : undefined}
        onPress={handlePress}
        style={rowStyles.target}
      >
        <View style={rowStyles.line}>
          <CheckboxMark isChecked={isChecked} />
          <View style={layoutStyles.fill}>
            <View style={rowStyles.titleLine}>
              <AppText
                variant="row"
                color={isChecked ? 'textSecondary' : 'text'}
                style={layoutStyles.fill}
              >
                {keepUnitsAttached(item.text)}
              </AppText>
              <View>
                {(isChecked || !givesDrug) && <TimeChip time={checkedAt} />}
                {givesDrug && <DosesLink />}
              </View>
            </View>
            {item.detail !== undefined && (
              <AppText variant="secondary" color="textSecondary">
                {keepUnitsAttached(item.detail)}
              </AppText>
            )}
          </View>
        </View>
        {action?.caution !== undefined && <Caution text={action.caution} />}
      </Touchable>
      {action?.isRepeatable && lastRecord && (
        <View style={rowStyles.footer}>
          <RepeatSummary
            countText={
              records.length === 1
                ? 'Done once'
                : `Done ${records.length} times`
            }
            lastAt={lastRecord.recordedAt}
          >
            <IconButton
              icon="undo-variant"
              ignoresDoubleTap
              color="textSecondary"
              accessibilityLabel={`Remove last: ${item.text}`}
              onPress={() =>
                dispatch(removeRecord(lastRecord.id, `Removed: ${item.text}`))
              }
            />
            <AppButton
              label="Done again"
              ignoresDoubleTap
              accessibilityLabel={`Done again: ${item.text}`}
              variant="outlined"
              onPress={() => dispatch(checkItem(checklistId, item))}
            />
          </RepeatSummary>
        </View>
      )}
    </View>
  );
});

const DosesLink = () => (
  <View style={rowStyles.link}>
    <AppText variant="label" color="medication" isInBar>
      Doses
    </AppText>
    <Icon name="chevron-right" color="medication" size={20} />
  </View>
);
