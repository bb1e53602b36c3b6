import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { layoutStyles } from '../../styles/layout';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';

/** Above it, half a phone's width breaks "transfusion" inside the word. */
const MAXIMUM_TWO_COLUMN_FONT_SCALE = 1.3;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon: IconName;
}

interface Props<Value> {
  label: string;
  hint?: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const ChoiceGroup = <Value extends string>({
  label,
  hint,
  choices,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  const isSingleColumn =
    useWindowDimensions().fontScale > MAXIMUM_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => {
          const isChecked = choice.value === value;
          const color = isChecked ? 'onPrimary' : 'primary';
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isChecked}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                isSingleColumn && styles.fullWidth,
                isChecked && styles.checked,
              ]}
            >
              <Icon
                name={isChecked ? 'check-bold' : choice.icon}
                color={color}
                size={20}
              />
              <AppText variant="label" color={color} style={layoutStyles.fill}>
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {hint !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    ...layoutStyles.row,
    flexGrow: 1,
    flexBasis: '40%',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  checked: { backgroundColor: colors.primary },
}));
