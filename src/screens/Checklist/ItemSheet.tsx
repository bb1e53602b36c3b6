import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { Caution } from '../../components/common/Caution';
import type { Item } from '../../content/schema';
import { useIsShortWindow } from '../../shared/hooks/useWindowLayout';
import { CheckRow } from './rows/CheckRow';
import { MedicationRow } from './rows/MedicationRow';

export interface ItemSheetContent {
  title: string;
  detail?: string;
  caution?: string;
  checklistId: string;
  /** Medication items and actions that give no drug. */
  items: Item[];
}

interface Props extends ItemSheetContent {
  onClose: () => void;
}

/** Shows a few rows in a sheet: the doses of an action, or the items that answer a timer. */
export const ItemSheet = ({
  title,
  detail,
  caution,
  checklistId,
  items,
  onClose,
}: Props) => {
  const isShortWindow = useIsShortWindow();
  return (
    <BottomSheet
      title={title}
      onDismiss={onClose}
      footer={
        !isShortWindow && (
          <AppButton
            label="Back to the checklist"
            variant="outlined"
            onPress={onClose}
          />
        )
      }
    >
      {detail !== undefined && (
        <AppText color="textSecondary">{detail}</AppText>
      )}
      {caution !== undefined && <Caution text={caution} />}
      {items.map(item => (
        <Card key={item.id} isOutlined>
          {'medication' in item ? (
            <MedicationRow checklistId={checklistId} item={item} />
          ) : (
            <CheckRow checklistId={checklistId} item={item} />
          )}
        </Card>
      ))}
    </BottomSheet>
  );
};
