import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { getSectionItems } from '../../content';
import type { ActionItem, Checklist, Stage } from '../../content/schema';
import { countCheckedItems } from '../../shared/episode/itemRecords';
import { selectRecords } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { CheckRow } from './rows/CheckRow';

interface Props {
  checklist: Checklist;
  stage: Stage;
  /** Fewer than the stage's items while the rest of the list is deferred. */
  rowCount: number;
  onOpenDoses: (item: ActionItem) => void;
}

export const ActionStage = memo(
  ({ checklist, stage, rowCount, onOpenDoses }: Props) => {
    if (rowCount === 0) {
      return null;
    }
    const items = getSectionItems(checklist).action.filter(
      item => item.stageId === stage.id,
    );
    return (
      <View style={styles.stage}>
        <View>
          <View style={layoutStyles.row}>
            <AppText
              role="heading"
              variant="rowTitle"
              color="primary"
              style={layoutStyles.fill}
            >
              {stage.title}
            </AppText>
            <StageProgress checklistId={checklist.id} items={items} />
          </View>
          {stage.criteria !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {stage.criteria}
            </AppText>
          )}
        </View>
        <Card>
          {items.slice(0, rowCount).map(item => (
            <CheckRow
              key={item.id}
              checklistId={checklist.id}
              item={item}
              onOpenDoses={onOpenDoses}
            />
          ))}
        </Card>
      </View>
    );
  },
);

const StageProgress = ({
  checklistId,
  items,
}: {
  checklistId: string;
  items: ActionItem[];
}) => {
  const checkedCount = useAppSelector(state =>
    countCheckedItems(selectRecords(state), checklistId, items),
  );
  return (
    <AppText variant="secondary" color="textSecondary">
      {`${checkedCount} of ${items.length}`}
    </AppText>
  );
};

const styles = StyleSheet.create({ stage: { gap: spacing.sm } });
