import { View } from 'react-native';
import { findChecklist } from '../../content';
import type { PhoneEntryValues } from '../../services/api/types';
import { formatEntryDetails } from '../../shared/utils/phoneEntries';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface Props {
  caption: string;
  values: PhoneEntryValues;
}

export const formatLinkedChecklists = (checklistIds: string[]): string =>
  checklistIds
    .map(id => findChecklist(id)?.title ?? 'A checklist of a newer app version')
    .join(', ');

/** Every value of one version of an entry, for comparison with another version. */
export const EntryVersion = ({ caption, values }: Props) => (
  <View accessible style={useStyles().version}>
    <AppText variant="caption" color="textSecondary">
      {caption}
    </AppText>
    <AppText variant="button">{values.label}</AppText>
    <AppText variant="secondary">{formatEntryDetails(values)}</AppText>
    {values.linkedChecklistIds.length > 0 && (
      <AppText variant="secondary" color="textSecondary">
        Linked to {formatLinkedChecklists(values.linkedChecklistIds)}
      </AppText>
    )}
  </View>
);

const useStyles = createThemedStyles(colors => ({
  version: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
