import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { getEpisodeStart } from '../../shared/episode/runs';
import { startNewEpisode } from '../../shared/redux/episodes/patientThunks';
import { selectActiveEpisode } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { formatClockTime } from '../../shared/utils/time';
import { layoutStyles } from '../../styles/layout';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

/** Shown while `episodeId` is the active episode. */
export const ContinuationBanner = ({ episodeId }: { episodeId: string }) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const startedAt = useAppSelector(state => {
    const episode = selectActiveEpisode(state);
    return episode?.id === episodeId ? getEpisodeStart(episode) : null;
  });
  if (startedAt === null) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <AppText variant="secondary" color="warning" style={layoutStyles.fill}>
        {`Continuing the event from ${formatClockTime(startedAt)}`}
      </AppText>
      <Touchable
        onPress={() => dispatch(startNewEpisode())}
        style={styles.button}
      >
        <AppText variant="label" color="warning" isInBar style={styles.link}>
          Different patient
        </AppText>
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
  link: { textDecorationLine: 'underline' },
}));
