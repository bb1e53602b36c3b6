import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CardCell } from '../../components/common/CardCell';
import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { Touchable } from '../../components/common/Touchable';
import { CATEGORY_ICONS } from '../../components/phone/categoryIcons';
import { formatEntryDetails } from '../../shared/utils/phoneEntries';
import { spacing } from '../../styles/spacing';
import { EntryText } from './EntryText';
import type { EntryItem } from './listItems';

export const ENTRY_ROW_HEIGHT = 68;

interface Props extends Omit<EntryItem, 'key'> {
  onCall: (entryId: string) => void;
}

export const EntryRow = memo(({ entry, isFirst, isLast, onCall }: Props) => (
  <CardCell isFirst={isFirst} isLast={isLast}>
    <Touchable
      aria-label={entry.label}
      accessibilityHint={`${entry.scope === 'shared' ? 'Shared. ' : ''}${formatEntryDetails(entry)}`}
      onPress={() => onCall(entry.id)}
      style={styles.row}
    >
      <IconTile icon={CATEGORY_ICONS[entry.category]} />
      <EntryText entry={entry} />
      <Icon name={entry.number === '' ? 'deskphone' : 'phone'} />
    </Touchable>
  </CardCell>
));

const styles = StyleSheet.create({
  row: {
    minHeight: ENTRY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
