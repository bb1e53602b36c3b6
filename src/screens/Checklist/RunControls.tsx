import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { ElapsedTime } from '../../components/episode/ElapsedTime';
import { CARDIAC_ARREST_ID, offersArrest } from '../../content';
import type { Checklist } from '../../content/schema';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import {
  endRun,
  resumeRun,
  startRun,
} from '../../shared/redux/episodes/runThunks';
import { selectRunStatus } from '../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { useEscalation } from './useEscalation';

export const RunControls = ({ checklist }: { checklist: Checklist }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const escalateToChecklist = useEscalation();
  const status = useAppSelector(state => selectRunStatus(state, checklist.id));

  const openTimeline = () => {
    if (dispatch(verifyPatient('touch'))) {
      navigation.navigate('Timeline');
    }
  };

  return (
    <View style={styles.controls}>
      <View style={styles.clock}>
        <ElapsedTime checklistId={checklist.id} />
      </View>
      {status === 'idle' ? (
        <AppButton
          label="Start"
          ignoresDoubleTap
          icon="play"
          onPress={() => dispatch(startRun(checklist.id))}
          style={styles.start}
        />
      ) : (
        <>
          <Control
            label="Timeline"
            icon="timeline-clock-outline"
            onPress={openTimeline}
          />
          {status === 'running' ? (
            <Control
              label="End"
              icon="stop"
              onPress={() => dispatch(endRun(checklist.id))}
            />
          ) : (
            <Control
              label="Resume"
              icon="play"
              onPress={() => dispatch(resumeRun(checklist.id))}
            />
          )}
        </>
      )}
      {offersArrest(checklist) && (
        <Control
          label="Arrest"
          icon="heart-pulse"
          isCritical
          onPress={() => escalateToChecklist(CARDIAC_ARREST_ID)}
        />
      )}
    </View>
  );
};

interface ControlProps {
  label: string;
  icon: IconName;
  isCritical?: boolean;
  onPress: () => void;
}

const Control = ({
  label,
  icon,
  isCritical = false,
  onPress,
}: ControlProps) => {
  const styles = useStyles();
  const color = isCritical ? 'critical' : 'primary';
  return (
    <Touchable
      aria-label={label}
      ignoresDoubleTap
      onPress={onPress}
      style={[styles.control, isCritical && styles.criticalControl]}
    >
      <Icon name={icon} color={color} size={20} />
      <AppText variant="caption" color={color} isInBar>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  clock: {
    flexGrow: 4,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.timerBackground,
  },
  start: { flexGrow: 4 },
  control: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  criticalControl: {
    flexGrow: 0,
    marginLeft: 2,
    minWidth: 50,
    backgroundColor: colors.criticalContainer,
  },
}));
