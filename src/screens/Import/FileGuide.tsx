import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupLabel } from '../../components/common/GroupLabel';
import { ScrollContent } from '../../components/common/ScrollContent';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

const EXAMPLE_ROWS = [
  ['Name', 'Phone'],
  ['Blood Bank', '(202) 555-0100'],
  ['OB Code', '(202) 555-0122'],
];

export const FileGuide = () => (
  <ScrollContent>
    <EmptyState
      icon="file-table-outline"
      title="Share a whole list at once"
      message="Choose an Excel or CSV file. You see a preview first, and nothing is deleted."
    />
    <GroupLabel>The file looks like this</GroupLabel>
    <Card>
      {EXAMPLE_ROWS.map((cells, index) => (
        <View key={cells[0]} accessible style={styles.row}>
          {cells.map(cell => (
            <AppText
              key={cell}
              variant={index === 0 ? 'label' : 'secondary'}
              color={index === 0 ? 'primary' : 'text'}
              style={layoutStyles.fill}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
    <AppText variant="secondary" color="textSecondary">
      It can also have the columns Extension, House phone code and Category. Up
      to 1,000 rows and 2 MB.
    </AppText>
  </ScrollContent>
);

const styles = StyleSheet.create({
  row: {
    ...layoutStyles.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
