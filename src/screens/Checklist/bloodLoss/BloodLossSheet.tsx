import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { GroupLabel } from '../../../components/common/GroupLabel';
import { IconButton } from '../../../components/common/IconButton';
import {
  listBloodLossRecords,
  sumBloodLoss,
} from '../../../shared/episode/itemRecords';
import {
  addBloodLoss,
  removeRecord,
} from '../../../shared/redux/episodes/recordThunks';
import { selectRecords } from '../../../shared/redux/episodes/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { formatVolume } from '../../../shared/utils/text';
import { formatClockTime } from '../../../shared/utils/time';
import { layoutStyles } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { NumberPad } from './NumberPad';

const QUICK_VOLUMES_ML = [100, 250, 500];
const MAXIMUM_VOLUME_ML = 9999;

interface Props {
  checklistId: string;
  onClose: () => void;
}

export const BloodLossSheet = ({ checklistId, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const records = listBloodLossRecords(useAppSelector(selectRecords));
  const [volumeMl, setVolumeMl] = useState(0);
  const totalMl = sumBloodLoss(records);

  const addVolume = (addedMl: number) => {
    dispatch(addBloodLoss(checklistId, addedMl));
    onClose();
  };

  const footer = (
    <AppButton
      label={
        volumeMl === 0
          ? 'Add amount'
          : `Add ${formatVolume(volumeMl)} (total ${formatVolume(totalMl + volumeMl)})`
      }
      isLarge
      isDisabled={volumeMl === 0}
      onPress={() => addVolume(volumeMl)}
    />
  );
  return (
    <BottomSheet title="Add blood loss" onDismiss={onClose} footer={footer}>
      <View style={styles.amounts}>
        <View style={[layoutStyles.row, styles.quickVolumes]}>
          {QUICK_VOLUMES_ML.map(quickMl => (
            <AppButton
              key={quickMl}
              ignoresDoubleTap
              label={`+${formatVolume(quickMl)}`}
              variant="outlined"
              onPress={() => addVolume(quickMl)}
              style={styles.quickVolume}
            />
          ))}
        </View>
        <AppText
          variant="display"
          color={volumeMl === 0 ? 'textSecondary' : 'text'}
          isCentered
          aria-live="polite"
          style={styles.typedVolume}
        >
          {formatVolume(volumeMl)}
        </AppText>
      </View>
      <NumberPad
        value={volumeMl}
        maximum={MAXIMUM_VOLUME_ML}
        onChange={setVolumeMl}
      />
      {records.length > 0 && (
        <View>
          <GroupLabel>{`Entered so far: ${formatVolume(totalMl)}`}</GroupLabel>
          {[...records].reverse().map(record => {
            const volume = formatVolume(record.volumeMl);
            const time = formatClockTime(record.recordedAt);
            return (
              <View key={record.id} style={styles.entry}>
                <AppText variant="label">{time}</AppText>
                <AppText style={layoutStyles.fill}>{volume}</AppText>
                <IconButton
                  icon="trash-can-outline"
                  ignoresDoubleTap
                  color="critical"
                  accessibilityLabel={`Remove ${volume} from ${time}`}
                  onPress={() =>
                    dispatch(removeRecord(record.id, `Removed ${volume}`))
                  }
                />
              </View>
            );
          })}
        </View>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quickVolumes: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  typedVolume: { flexGrow: 1, flexBasis: 160 },
  quickVolume: { flexGrow: 1, flexShrink: 1 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: 2,
  },
});
