import { StyleSheet, View } from 'react-native';
import {
  describeContext,
  type TimelineEntry,
} from '../../shared/episode/timeline';
import { keepUnitsAttached } from '../../shared/utils/text';
import { formatClockTimeWithSeconds } from '../../shared/utils/time';
import type { Tone } from '../../styles/colors';
import { layoutStyles } from '../../styles/layout';
import { sizes, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const MARKERS: Record<TimelineEntry['kind'], { icon: IconName; tone: Tone }> = {
  start: { icon: 'play', tone: 'primary' },
  end: { icon: 'stop', tone: 'primary' },
  check: { icon: 'check-bold', tone: 'primary' },
  dose: { icon: 'pill', tone: 'medication' },
  lab: { icon: 'flask-outline', tone: 'lab' },
  criticalLab: { icon: 'alert-circle', tone: 'critical' },
  bloodLoss: { icon: 'water', tone: 'critical' },
  call: { icon: 'phone', tone: 'primary' },
};

interface Props {
  entry: Omit<TimelineEntry, 'target'>;
  onPress?: () => void;
}

export const TimelineRow = ({ entry, onPress }: Props) => {
  const time = formatClockTimeWithSeconds(entry.time);
  const context = describeContext(entry);
  const content = (
    <>
      <AppText variant="label">{time}</AppText>
      <IconTile {...MARKERS[entry.kind]} size={32} />
      <View style={layoutStyles.fill}>
        <AppText>{keepUnitsAttached(entry.title)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {context}
        </AppText>
        {entry.warning !== undefined && (
          <AppText variant="secondary" color="critical">
            {entry.warning}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={[time, entry.title, context, entry.warning]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Moves this time earlier"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
