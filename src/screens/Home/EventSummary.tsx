import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { hasEnded } from '../../shared/episode/patientQuestion';
import {
  selectActiveEpisode,
  selectEarlierEpisodes,
  selectRunningChecklistIds,
} from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { formatCount } from '../../shared/utils/text';
import { RunningCard } from './RunningCard';

/** The running checklists, and the way to events that are no longer running. */
export const EventSummary = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runningChecklistIds = useAppSelector(selectRunningChecklistIds);
  const pastEventCount = useAppSelector(state => {
    const episode = selectActiveEpisode(state);
    const endedCount = episode && hasEnded(episode) ? 1 : 0;
    return selectEarlierEpisodes(state).length + endedCount;
  });
  return (
    <>
      {runningChecklistIds.map(checklistId => (
        <RunningCard
          key={checklistId}
          checklistId={checklistId}
          isLive={isFocused}
        />
      ))}
      {pastEventCount > 0 && (
        <Card>
          <ListRow
            icon="history"
            title="Events"
            subtitle={`${formatCount(pastEventCount, 'earlier event')} in the last 24 hours`}
            onPress={() => navigation.navigate('Events')}
          />
        </Card>
      )}
    </>
  );
};
