import { View } from 'react-native';
import type { PhoneEntryValues } from '../../services/api/types';
import {
  formatEntryDetails,
  formatLinkedChecklists,
} from '../../shared/utils/phoneEntries';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface Version {
  caption: string;
  values: PhoneEntryValues;
}

const listLines = (values: PhoneEntryValues): string[] => [
  values.label,
  formatEntryDetails(values),
  values.linkedChecklistIds.length > 0
    ? `Linked to ${formatLinkedChecklists(values.linkedChecklistIds)}`
    : '',
];

/** Versions of one entry, side by side where they fit, with the lines that differ in bold. */
export const EntryVersions = ({ versions }: { versions: Version[] }) => {
  const styles = useStyles();
  const isDifferent = (line: string, lineIndex: number): boolean =>
    versions.some(({ values }) => listLines(values)[lineIndex] !== line);
  return (
    <View style={styles.versions}>
      {versions.map(({ caption, values }) => (
        <View key={caption} accessible style={styles.version}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          {listLines(values).map(
            (line, lineIndex) =>
              line !== '' && (
                <AppText
                  key={lineIndex}
                  variant={isDifferent(line, lineIndex) ? 'label' : 'secondary'}
                >
                  {line}
                </AppText>
              ),
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  version: {
    flexGrow: 1,
    flexBasis: 220,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
