import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { FooterActions } from '../../components/common/FooterActions';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { CopyTimelineButton } from '../../components/episode/CopyTimelineButton';
import { EpisodeTimeline } from '../../components/episode/EpisodeTimeline';
import type { ScreenProps } from '../../routes/routes';
import type { Episode } from '../../shared/episode/model';
import { getEpisodeStart, getLastChangedRun } from '../../shared/episode/runs';
import { resumeEpisode } from '../../shared/redux/episodes/patientThunks';
import { selectEarlierEpisodes } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatDayAndTime } from '../../shared/utils/time';

export const EarlierEventScreen = ({
  navigation,
  route,
}: ScreenProps<'EarlierEvent'>) => {
  const dispatch = useAppDispatch();
  const episode = useAppSelector(state =>
    selectEarlierEpisodes(state).find(
      ({ id }) => id === route.params.episodeId,
    ),
  );
  const header = <ScreenHeader title="Earlier event" />;
  if (!episode) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="history"
            title="This event is no longer listed"
            message="Events are erased 24 hours after their last change."
          />
        </ScrollContent>
      </Screen>
    );
  }

  const resumeEvent = ({ id, runs }: Episode) => {
    const { checklistId } = getLastChangedRun(runs);
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Home' },
        { name: 'Checklist', params: { checklistId } },
      ],
    });
    dispatch(resumeEpisode(id));
  };
  const startText = formatDayAndTime(getEpisodeStart(episode), Date.now());
  const footer = (
    <FooterActions>
      <CopyTimelineButton episode={episode} />
    </FooterActions>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Notice
          icon="history"
          message={`Started ${startText}. This is not the current event, and may be another patient.`}
        >
          <AppButton
            label="Resume this event"
            variant="text"
            color="warning"
            onPress={() => resumeEvent(episode)}
          />
        </Notice>
        <EpisodeTimeline episode={episode} />
      </ScrollContent>
    </Screen>
  );
};
