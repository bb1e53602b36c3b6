import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CheckboxMark } from '../../components/common/CheckboxMark';
import { ListRow } from '../../components/common/ListRow';
import { Touchable } from '../../components/common/Touchable';
import { CATEGORY_ICONS } from '../../components/phone/categoryIcons';
import type { ImportRow } from '../../services/api/types';
import {
  formatEntryDetails,
  formatEntryNumbers,
} from '../../shared/utils/phoneEntries';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

interface Props {
  row: ImportRow;
  isSelected: boolean;
  onToggle: (rowNumber: number) => void;
}

export const PreviewRow = memo(({ row, isSelected, onToggle }: Props) => {
  const { rowNumber, label, values, storedEntry, duplicateOfRowNumber } = row;
  if (!values) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="critical"
        title={label ? `Row ${rowNumber}: ${label}` : `Row ${rowNumber}`}
        subtitle={row.error?.message}
      />
    );
  }
  if (row.status === 'changed' && storedEntry) {
    const storedText = `Now: ${formatEntryNumbers(storedEntry)}`;
    const fileText = `File: ${formatEntryNumbers(values)}`;
    return (
      <Touchable
        role="checkbox"
        aria-label={`Replace ${values.label}`}
        accessibilityHint={`${storedText}. ${fileText}`}
        aria-checked={isSelected}
        onPress={() => onToggle(rowNumber)}
        style={styles.changedRow}
      >
        <CheckboxMark isChecked={isSelected} />
        <View style={layoutStyles.fill}>
          <AppText variant="rowTitle">{values.label}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {storedText}
          </AppText>
          <AppText variant="label" color="warning">
            {fileText}
          </AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <ListRow
      icon={CATEGORY_ICONS[values.category]}
      title={values.label}
      subtitle={
        duplicateOfRowNumber === null
          ? formatEntryDetails(values)
          : `Row ${rowNumber} repeats row ${duplicateOfRowNumber}`
      }
    />
  );
});

const styles = StyleSheet.create({
  // Aligns the text with that of a ListRow.
  changedRow: {
    ...layoutStyles.row,
    gap: 18,
    padding: spacing.md,
    paddingLeft: 18,
  },
});
