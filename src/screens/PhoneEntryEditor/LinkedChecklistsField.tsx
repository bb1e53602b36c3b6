import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { CheckboxMark } from '../../components/common/CheckboxMark';
import { ListRow } from '../../components/common/ListRow';
import { Touchable } from '../../components/common/Touchable';
import { checklists } from '../../content';
import { formatLinkedChecklists } from '../../shared/utils/phoneEntries';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

const SORTED_CHECKLISTS = [...checklists].sort((a, b) =>
  a.title.localeCompare(b.title),
);

interface Props {
  /** May hold ids that this app version lacks. They are kept. */
  checklistIds: string[];
  onChange: (checklistIds: string[]) => void;
}

export const LinkedChecklistsField = ({ checklistIds, onChange }: Props) => {
  const [isOpen, setIsOpen] = useState(false);
  const toggleChecklist = (checklistId: string) =>
    onChange(
      checklistIds.includes(checklistId)
        ? checklistIds.filter(id => id !== checklistId)
        : [...checklistIds, checklistId],
    );
  return (
    <>
      <Card>
        <ListRow
          icon="link-variant"
          title="Linked checklists"
          subtitle={
            formatLinkedChecklists(checklistIds) ||
            'Choose where it appears first'
          }
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <BottomSheet
          title="Linked checklists"
          onDismiss={() => setIsOpen(false)}
          footer={<AppButton label="Done" onPress={() => setIsOpen(false)} />}
        >
          <View>
            {SORTED_CHECKLISTS.map(({ id, title }) => (
              <Touchable
                key={id}
                role="checkbox"
                aria-label={title}
                aria-checked={checklistIds.includes(id)}
                onPress={() => toggleChecklist(id)}
                style={styles.option}
              >
                <CheckboxMark isChecked={checklistIds.includes(id)} />
                <AppText variant="row" style={layoutStyles.fill}>
                  {title}
                </AppText>
              </Touchable>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  option: { ...layoutStyles.row, gap: spacing.md, paddingVertical: spacing.xs },
});
