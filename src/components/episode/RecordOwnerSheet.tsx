import type { Episode } from '../../shared/episode/model';
import { listRecordsSince } from '../../shared/episode/split';
import {
  buildTimeline,
  type TimelineEntry,
} from '../../shared/episode/timeline';
import {
  moveToNewEpisode,
  startNewEpisode,
} from '../../shared/redux/episodes/patientThunks';
import { selectActiveEpisode } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatClockTime } from '../../shared/utils/time';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { TimelineRow } from './TimelineRow';

interface Props {
  since: number;
  onClose: () => void;
}

const listEntriesSince = (episode: Episode, since: number): TimelineEntry[] => {
  const recordIds = listRecordsSince(episode, since).map(record => record.id);
  return buildTimeline(episode).filter(({ target }) =>
    recordIds.includes(target.id),
  );
};

/** Asks which patient the records made since `since` belong to. Only the user can know. */
export const RecordOwnerSheet = ({ since, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const episode = useAppSelector(selectActiveEpisode);
  const entries = episode ? listEntriesSince(episode, since) : [];
  const answerProps = {
    variant: 'outlined',
    isLarge: true,
    ignoresDoubleTap: true,
  } as const;
  const footer = (
    <>
      <AppButton
        {...answerProps}
        label="New patient: move to the new event"
        onPress={() => dispatch(moveToNewEpisode(since))}
      />
      <AppButton
        {...answerProps}
        label="Earlier patient: leave in that event"
        onPress={() => dispatch(startNewEpisode())}
      />
    </>
  );
  return (
    <BottomSheet
      title="Which patient was this for?"
      onDismiss={onClose}
      footer={footer}
    >
      <AppText color="textSecondary">
        {`Recorded since ${formatClockTime(since)}:`}
      </AppText>
      <Card isOutlined>
        {entries.map(entry => (
          <TimelineRow
            key={entry.target.id}
            entry={{ ...entry, detail: undefined, warning: undefined }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};
