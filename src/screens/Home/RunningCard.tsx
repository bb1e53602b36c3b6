import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { ElapsedTime } from '../../components/episode/ElapsedTime';
import { getChecklist } from '../../content';
import { useClockValue } from '../../shared/hooks/useClockValue';
import {
  selectActiveTimers,
  selectRecords,
} from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { useOpenChecklist } from './useOpenChecklist';

interface Props {
  checklistId: string;
  /** False while another screen covers Home: the card then follows neither the clock nor the checks. */
  isLive: boolean;
}

export const RunningCard = ({ checklistId, isLive }: Props) => {
  const styles = useStyles();
  const openChecklist = useOpenChecklist();
  const { title } = getChecklist(checklistId);
  return (
    <Touchable
      aria-label={`${title}, in progress`}
      onPress={() => openChecklist(checklistId)}
      style={styles.card}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="rowTitle" color="onTimer">
          {title}
        </AppText>
        {isLive && <Progress checklistId={checklistId} />}
      </View>
      {isLive && <ElapsedTime checklistId={checklistId} />}
      <Icon name="chevron-right" color="onTimer" />
    </Touchable>
  );
};

const Progress = ({ checklistId }: Pick<Props, 'checklistId'>) => {
  const records = useAppSelector(selectRecords);
  const timers = useAppSelector(selectActiveTimers);
  const dueLabel = useClockValue(
    now =>
      timers.find(
        entry => entry.checklistId === checklistId && entry.dueAt <= now,
      )?.timer.label ?? null,
  );
  const doneCount = new Set(
    records.flatMap(record =>
      record.checklistId === checklistId && 'itemId' in record
        ? record.itemId
        : [],
    ),
  ).size;
  return (
    <AppText
      variant={dueLabel ? 'label' : 'secondary'}
      color={dueLabel ? 'timerAccent' : 'onTimer'}
    >
      {dueLabel ? `${dueLabel} due` : `In progress · ${doneCount} done`}
    </AppText>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: sizes.row + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.timerBackground,
  },
}));
