import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SharedBadge } from '../../components/phone/SharedBadge';
import {
  formatEntryDetails,
  type PhoneEntry,
} from '../../shared/utils/phoneEntries';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

export const EntryText = ({ entry }: { entry: PhoneEntry }) => (
  <View style={layoutStyles.fill}>
    <View style={styles.title}>
      <AppText variant="rowTitle" style={styles.label}>
        {entry.label}
      </AppText>
      {entry.scope === 'shared' && <SharedBadge />}
    </View>
    <AppText variant="secondary" color="textSecondary">
      {formatEntryDetails(
        entry.number === '' ? entry : { ...entry, internalCode: null },
      )}
    </AppText>
    {entry.number !== '' && entry.internalCode !== null && (
      <AppText variant="secondary" color="textSecondary">
        House phone {entry.internalCode}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
});
