import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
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
  return (
    <View style={styles.pad}>
      {DIGIT_KEYS.map(digits => {
        const nextValue = Number(`${value}${digits}`);
        return (
          <Touchable
            key={digits}
            disabled={nextValue > maximum}
            onPress={() => onChange(nextValue)}
            style={styles.key}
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
        style={styles.key}
      >
        <Icon name="backspace-outline" color="text" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
