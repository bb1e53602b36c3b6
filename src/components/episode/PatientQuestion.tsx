import { StyleSheet, View } from 'react-native';
import { getChecklist } from '../../content';
import { describeMedication, listDoses } from '../../shared/episode/doses';
import type { Episode } from '../../shared/episode/model';
import { getLastChangedRun, isRunning } from '../../shared/episode/runs';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { samePatientConfirmed } from '../../shared/redux/episodes/episodesSlice';
import { startNewEpisode } from '../../shared/redux/episodes/patientThunks';
import { selectActiveEpisode } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatMinutes } from '../../shared/utils/time';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FooterActions } from '../common/FooterActions';
import { GroupLabel } from '../common/GroupLabel';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { TimelineRow } from './TimelineRow';

const LISTED_DOSE_COUNT = 5;

export const PatientQuestion = ({ title }: { title: string }) => {
  const dispatch = useAppDispatch();
  const episode = useAppSelector(selectActiveEpisode);
  const isLandscape = useWindowLayout() === 'landscape';
  const answerProps = {
    variant: 'outlined',
    isLarge: true,
    ignoresDoubleTap: true,
    style: isLandscape && layoutStyles.fill,
  } as const;

  const footer = (
    <FooterActions>
      <View style={isLandscape ? layoutStyles.row : styles.stackedAnswers}>
        <AppButton
          {...answerProps}
          label="Same patient: continue"
          onPress={() => dispatch(samePatientConfirmed({ now: Date.now() }))}
        />
        <AppButton
          {...answerProps}
          label="New patient: start clean"
          onPress={() => dispatch(startNewEpisode())}
        />
      </View>
    </FooterActions>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <ScrollContent>
        <View style={styles.question}>
          {!isLandscape && (
            <IconTile icon="account-question" tone="warning" size={64} />
          )}
          <AppText role="heading" variant="headline" isCentered>
            Is this the same patient?
          </AppText>
          {episode && <LastUse episode={episode} />}
        </View>
        {episode && <LastDoses episode={episode} />}
      </ScrollContent>
    </Screen>
  );
};

const LastUse = ({ episode }: { episode: Episode }) => {
  const run = getLastChangedRun(episode.runs);
  const age = useClockValue(now => formatMinutes(now - run.updatedAt));
  return (
    <AppText color="textSecondary" isCentered>
      {getChecklist(run.checklistId).title}{' '}
      {isRunning(run) ? 'was last used' : 'has ended, and was last used'} {age}{' '}
      ago.
    </AppText>
  );
};

const LastDoses = ({ episode }: { episode: Episode }) => {
  const doses = listDoses(episode.records).slice(-LISTED_DOSE_COUNT);
  if (doses.length === 0) {
    return (
      <AppText color="textSecondary" isCentered>
        No doses were recorded.
      </AppText>
    );
  }
  return (
    <>
      <GroupLabel>Last doses recorded</GroupLabel>
      <Card>
        {doses.map(({ record, item }) => (
          <TimelineRow
            key={record.id}
            entry={{
              kind: 'dose',
              title: describeMedication(item),
              time: record.recordedAt,
              checklistId: record.checklistId,
            }}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  stackedAnswers: { gap: spacing.sm },
});
