import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import {
  useIsShortWindow,
  useWindowLayout,
} from '../../../shared/hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../../styles/spacing';
import { createThemedStyles } from '../../../styles/theme';

const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'];

interface Props {
  value: number;
  /** A key that would exceed it is disabled. */
  maximum: number;
  onChange: (value: number) => void;
}

/** Whole numbers on keys sized for gloves, with no system keyboard over the sheet. */
export const NumberPad = ({ value, maximum, onChange }: Props) => {
  const styles = useStyles();
  const isLandscape = useWindowLayout() === 'landscape';
  const keyStyle = [
    styles.key,
    !useIsShortWindow() && styles.tallKey,
    isLandscape && styles.narrowKey,
  ];
  return (
    <View style={styles.pad}>
      {DIGIT_KEYS.map(digits => {
        const nextValue = Number(`${value}${digits}`);
        return (
          <Touchable
            key={digits}
            disabled={nextValue > maximum}
            onPress={() => onChange(nextValue)}
            style={keyStyle}
          >
            <AppText variant="headline" isInBar>
              {digits}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable
        aria-label="Erase last digit"
        onPress={() => onChange(Math.floor(value / 10))}
        style={keyStyle}
      >
        <Icon name="backspace-outline" color="text" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tallKey: { minHeight: sizes.largeButton },
  narrowKey: { flexBasis: '15%' },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
