import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupLabel } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { getChecklist } from '../../content';
import type { ScreenProps } from '../../routes/routes';
import type { Episode } from '../../shared/episode/model';
import { getEpisodeStart } from '../../shared/episode/runs';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import {
  selectActiveEpisode,
  selectEarlierEpisodes,
} from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatDayAndTime } from '../../shared/utils/time';

const EXPIRY_NOTE = 'What you record is erased 24 hours after its last change.';

export const EventsScreen = ({ navigation }: ScreenProps<'Events'>) => {
  const dispatch = useAppDispatch();
  const activeEpisode = useAppSelector(selectActiveEpisode);
  const earlierEpisodes = [...useAppSelector(selectEarlierEpisodes)].sort(
    (a, b) => getEpisodeStart(b) - getEpisodeStart(a),
  );
  return (
    <Screen header={<ScreenHeader title="Events" />}>
      <ScrollContent>
        {activeEpisode && (
          <>
            <GroupLabel>Current event</GroupLabel>
            <Card>
              <EventRow
                episode={activeEpisode}
                onPress={() => {
                  dispatch(verifyPatient('open'));
                  navigation.navigate('Timeline');
                }}
              />
            </Card>
          </>
        )}
        {earlierEpisodes.length > 0 && (
          <>
            <GroupLabel>Earlier events</GroupLabel>
            <Card>
              {earlierEpisodes.map(episode => (
                <EventRow
                  key={episode.id}
                  episode={episode}
                  onPress={() =>
                    navigation.navigate('EarlierEvent', {
                      episodeId: episode.id,
                    })
                  }
                />
              ))}
            </Card>
          </>
        )}
        {!activeEpisode && earlierEpisodes.length === 0 ? (
          <EmptyState
            icon="history"
            title="No events"
            message={`Start a checklist, and its timeline is listed here. ${EXPIRY_NOTE}`}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {EXPIRY_NOTE}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
};

interface RowProps {
  episode: Episode;
  onPress: () => void;
}

const EventRow = ({ episode, onPress }: RowProps) => (
  <ListRow
    icon="timeline-clock-outline"
    title={`Started ${formatDayAndTime(getEpisodeStart(episode), Date.now())}`}
    subtitle={episode.runs
      .map(run => getChecklist(run.checklistId).title)
      .join(', ')}
    onPress={onPress}
  />
);
