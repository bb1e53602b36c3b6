import { View } from 'react-native';
import { radii } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

/** The box alone. The row that holds it has the checkbox role and state. */
export const CheckboxMark = ({ isChecked }: { isChecked: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check-bold" color="onPrimary" size={22} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
