import { EmptyState } from '../../components/common/EmptyState';
import { FooterActions } from '../../components/common/FooterActions';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { UnconfirmedPatientBanner } from '../../components/episode/ContinuationBanner';
import { CopyTimelineButton } from '../../components/episode/CopyTimelineButton';
import { EpisodeTimeline } from '../../components/episode/EpisodeTimeline';
import { PatientGate } from '../../components/episode/PatientGate';
import type { TimelineEntry } from '../../shared/episode/timeline';
import { useEpisodeOverlay } from '../../shared/hooks/useEpisodeOverlay';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import { selectActiveEpisode } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { MoveTimeSheet } from './MoveTimeSheet';

export const TimelineScreen = () => {
  const dispatch = useAppDispatch();
  const episode = useAppSelector(selectActiveEpisode);
  const moveSheet = useEpisodeOverlay<TimelineEntry>('touch');
  const footer = episode && (
    <FooterActions>
      <CopyTimelineButton
        episode={episode}
        canCopy={() => dispatch(verifyPatient('touch'))}
      />
    </FooterActions>
  );
  return (
    <PatientGate title="Timeline">
      <Screen
        header={
          <>
            <ScreenHeader title="Timeline" />
            <UnconfirmedPatientBanner />
          </>
        }
        footer={footer}
      >
        <ScrollContent onTouchStart={() => dispatch(verifyPatient('touch'))}>
          {episode ? (
            <EpisodeTimeline episode={episode} onSelectEntry={moveSheet.open} />
          ) : (
            <EmptyState
              icon="timeline-clock-outline"
              title="Nothing recorded yet"
              message="Start a checklist, and each check, dose and call is listed here with its time."
            />
          )}
        </ScrollContent>
      </Screen>
      {episode && moveSheet.subject && (
        <MoveTimeSheet
          episode={episode}
          entry={moveSheet.subject}
          onClose={moveSheet.close}
        />
      )}
    </PatientGate>
  );
};
