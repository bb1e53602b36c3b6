import { useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import type { Episode } from '../../shared/episode/model';
import {
  getMaximumShiftMinutes,
  type TimelineEntry,
} from '../../shared/episode/timeline';
import { moveTimeEarlier } from '../../shared/redux/episodes/recordThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { formatClockTimeWithSeconds, MINUTE_MS } from '../../shared/utils/time';
import { layoutStyles } from '../../styles/layout';

const STEP_MINUTES = [1, 5, 15];

interface Props {
  episode: Episode;
  entry: TimelineEntry;
  onClose: () => void;
}

export const MoveTimeSheet = ({ episode, entry, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const [minutes, setMinutes] = useState(0);
  const maximumMinutes = getMaximumShiftMinutes(episode, entry);

  const footer = (
    <View style={layoutStyles.row}>
      <AppButton
        label="Original time"
        variant="outlined"
        isLarge
        isDisabled={minutes === 0}
        onPress={() => setMinutes(0)}
        style={layoutStyles.fill}
      />
      <AppButton
        label="Save time"
        isLarge
        isDisabled={minutes === 0}
        onPress={() => {
          dispatch(moveTimeEarlier(entry, minutes));
          onClose();
        }}
        style={layoutStyles.fill}
      />
    </View>
  );
  return (
    <BottomSheet title="Move earlier" onDismiss={onClose} footer={footer}>
      <View>
        <AppText variant="row" isCentered>
          {entry.title}
        </AppText>
        <AppText variant="display" isCentered aria-live="polite">
          {formatClockTimeWithSeconds(entry.time - minutes * MINUTE_MS)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {minutes === 0
            ? 'How long before this did it happen?'
            : `${minutes} min before ${formatClockTimeWithSeconds(entry.time)}`}
        </AppText>
      </View>
      <View style={layoutStyles.row}>
        {STEP_MINUTES.map(step => (
          <AppButton
            key={step}
            label={`– ${step} min`}
            accessibilityLabel={`${step} min earlier`}
            variant="tonal"
            isLarge
            isDisabled={minutes + step > maximumMinutes}
            onPress={() => setMinutes(minutes + step)}
            style={layoutStyles.fill}
          />
        ))}
      </View>
    </BottomSheet>
  );
};
