import { View } from 'react-native';
import type { Continuation } from '../../shared/episode/model';
import { getEpisodeStart } from '../../shared/episode/runs';
import { useEpisodeOverlay } from '../../shared/hooks/useEpisodeOverlay';
import { useIsNarrowWindow } from '../../shared/hooks/useWindowLayout';
import { samePatientConfirmed } from '../../shared/redux/episodes/episodesSlice';
import { separatePatients } from '../../shared/redux/episodes/patientThunks';
import { selectActiveEpisode } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatClockTime } from '../../shared/utils/time';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RecordOwnerSheet } from './RecordOwnerSheet';

/** Heads a checklist that Home opened into an episode under way. It scrolls with the list. */
export const ContinuationBanner = ({ episodeId, since }: Continuation) => {
  const isShown = useAppSelector(state => {
    const episode = selectActiveEpisode(state);
    return episode?.id === episodeId && episode.unconfirmedSince === null;
  });
  return isShown && <Banner since={since} />;
};

/** Stays in the header from an escalation that skipped the patient question until it is answered. */
export const UnconfirmedPatientBanner = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const since = useAppSelector(
    state => selectActiveEpisode(state)?.unconfirmedSince ?? null,
  );
  return (
    since !== null && (
      <View style={styles.pinned}>
        <Banner
          since={since}
          onConfirm={() => dispatch(samePatientConfirmed({ now: Date.now() }))}
        />
      </View>
    )
  );
};

const Banner = ({
  since,
  onConfirm,
}: {
  since: number;
  onConfirm?: () => void;
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isCompact = useIsNarrowWindow() && onConfirm !== undefined;
  const ownerSheet = useEpisodeOverlay('touch');
  const startedAt = useAppSelector(state => {
    const episode = selectActiveEpisode(state);
    return episode ? getEpisodeStart(episode) : since;
  });
  const chooseDifferentPatient = () => {
    if (!dispatch(separatePatients(since))) {
      ownerSheet.open(true);
    }
  };
  return (
    <View style={styles.banner}>
      <AppText
        variant="secondary"
        color="warning"
        isInBar
        style={styles.message}
      >
        {`${isCompact ? 'Event' : 'Continuing the event'} from ${formatClockTime(startedAt)}`}
      </AppText>
      <View style={styles.links}>
        {onConfirm && <Link label="Same patient" onPress={onConfirm} />}
        <Link label="Different patient" onPress={chooseDifferentPatient} />
      </View>
      {ownerSheet.subject && (
        <RecordOwnerSheet since={since} onClose={ownerSheet.close} />
      )}
    </View>
  );
};

const Link = ({ label, onPress }: { label: string; onPress: () => void }) => {
  const styles = useStyles();
  return (
    <Touchable ignoresDoubleTap onPress={onPress} style={styles.button}>
      <AppText variant="label" color="warning" isInBar style={styles.link}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  pinned: { paddingHorizontal: spacing.sm, paddingTop: 6 },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  message: { flexGrow: 1, flexBasis: 64, paddingVertical: 2 },
  links: { flexDirection: 'row' },
  button: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  link: { textDecorationLine: 'underline' },
}));
