import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Notice } from '../../components/common/Notice';
import type { Item } from '../../content/schema';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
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

/** Brings a few rows to the thumb: the doses of an action, or the items that answer a timer. */
export const ItemSheet = ({
  title,
  detail,
  caution,
  checklistId,
  items,
  onClose,
}: Props) => {
  const styles = useStyles();
  return (
    <BottomSheet
      title={title}
      onDismiss={onClose}
      footer={
        <AppButton
          label="Back to the checklist"
          variant="outlined"
          onPress={onClose}
        />
      }
    >
      {detail !== undefined && (
        <AppText color="textSecondary">{detail}</AppText>
      )}
      {caution !== undefined && <Notice message={caution} />}
      {items.map(item => (
        <View key={item.id} style={styles.card}>
          {'medication' in item ? (
            <MedicationRow checklistId={checklistId} item={item} />
          ) : (
            <CheckRow checklistId={checklistId} item={item} />
          )}
        </View>
      ))}
    </BottomSheet>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
