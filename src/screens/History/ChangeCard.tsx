import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { EntryVersions } from '../../components/phone/EntryVersions';
import type { PhoneEntryChange } from '../../services/api/types';
import { useAppSelector } from '../../shared/redux/hooks';
import {
  selectCanEditShared,
  selectEntry,
} from '../../shared/redux/phoneBook/selectors';
import {
  formatEntryDetails,
  hasSameValues,
} from '../../shared/utils/phoneEntries';
import { formatDayAndTime } from '../../shared/utils/time';
import type { Tone } from '../../styles/colors';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

const KINDS: Record<
  PhoneEntryChange['kind'],
  { verb: string; icon: IconName; tone: Tone }
> = {
  add: { verb: 'Added', icon: 'plus', tone: 'primary' },
  edit: { verb: 'Edited', icon: 'pencil-outline', tone: 'lab' },
  delete: { verb: 'Deleted', icon: 'trash-can-outline', tone: 'critical' },
  restore: { verb: 'Restored', icon: 'restore', tone: 'primary' },
};

interface Props {
  change: PhoneEntryChange;
  onRestore: (change: PhoneEntryChange) => void;
}

export const ChangeCard = memo(({ change, onRestore }: Props) => {
  const { before, after, changedAt, username } = change;
  const { verb, icon, tone } = KINDS[change.kind];
  const canEditShared = useAppSelector(selectCanEditShared);
  const currentEntry = useAppSelector(state =>
    selectEntry(state, change.entryId),
  );
  const values = after ?? before;
  const isRestorable =
    before && !(currentEntry && hasSameValues(currentEntry, before));
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <View accessible style={layoutStyles.fill}>
            <AppText variant="rowTitle">
              {verb} {values?.label}
            </AppText>
            {values && !(before && after) && (
              <AppText variant="secondary">
                {formatEntryDetails(values)}
              </AppText>
            )}
            <AppText variant="secondary" color="textSecondary">
              {formatDayAndTime(changedAt, Date.now())} · {username}
            </AppText>
          </View>
        </View>
        {before && after && (
          <EntryVersions
            versions={[
              { caption: 'Before', values: before },
              { caption: 'After', values: after },
            ]}
          />
        )}
        {isRestorable && (
          <AppButton
            label={after ? 'Restore earlier version' : 'Restore'}
            accessibilityLabel={`Restore ${before.label}`}
            icon="restore"
            variant="outlined"
            isDisabled={!canEditShared}
            onPress={() => onRestore(change)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
  header: { ...layoutStyles.row, gap: spacing.md },
});
