import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDoses } from '../../shared/episode/doses';
import { sumBloodLoss } from '../../shared/episode/itemRecords';
import type { Episode } from '../../shared/episode/model';
import { getEpisodeElapsedMs } from '../../shared/episode/runs';
import {
  buildTimeline,
  type TimelineEntry,
} from '../../shared/episode/timeline';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { useDeferredRowLimit } from '../../shared/hooks/useDeferredRowLimit';
import { formatVolume } from '../../shared/utils/text';
import { formatDuration } from '../../shared/utils/time';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { TimelineRow } from './TimelineRow';

interface Props {
  episode: Episode;
  /** Leave it out for a read-only timeline. */
  onSelectEntry?: (entry: TimelineEntry) => void;
}

export const EpisodeTimeline = ({ episode, onSelectEntry }: Props) => {
  const entries = useMemo(() => buildTimeline(episode), [episode]);
  const rowLimit = useDeferredRowLimit();
  const bloodLossMl = sumBloodLoss(episode.records);
  return (
    <>
      <Card>
        <View style={styles.totals}>
          <ElapsedTotal episode={episode} />
          {bloodLossMl > 0 && (
            <Total
              icon="water"
              label="Blood loss"
              value={formatVolume(bloodLossMl)}
            />
          )}
          <Total
            icon="pill"
            label="Doses given"
            value={String(listDoses(episode.records).length)}
          />
        </View>
      </Card>
      <Card>
        {entries.slice(0, rowLimit).map(entry => (
          <TimelineRow
            key={`${entry.target.field}-${entry.target.id}`}
            entry={entry}
            onPress={onSelectEntry && (() => onSelectEntry(entry))}
          />
        ))}
      </Card>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {onSelectEntry
          ? 'Recorded late? Tap a row to move its time earlier.'
          : 'Times show when each item was recorded.'}
        {'\n'}This is not the medical record.
      </AppText>
    </>
  );
};

const ElapsedTotal = ({ episode }: Pick<Props, 'episode'>) => {
  const value = useClockValue(now =>
    formatDuration(getEpisodeElapsedMs(episode, now)),
  );
  return <Total icon="timer-outline" label="Elapsed" value={value} />;
};

interface TotalProps {
  icon: IconName;
  label: string;
  value: string;
}

const Total = ({ icon, label, value }: TotalProps) => (
  <View accessible style={styles.total}>
    <AppText variant="headline">{value}</AppText>
    <View style={styles.totalLabel}>
      <Icon name={icon} color="textSecondary" size={15} />
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  total: { alignItems: 'center' },
  totalLabel: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
