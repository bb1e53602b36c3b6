import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectToast, toastDismissed } from '../../shared/redux/overlaysSlice';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  /** The edge of its parent that the toast floats at. */
  edge: 'top' | 'bottom';
}

export const Toast = ({ edge }: Props) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  if (!toast) {
    return null;
  }
  const { message, isWarning, undoAction } = toast;
  return (
    <View
      style={[
        styles.toast,
        { [edge]: spacing.sm },
        isWarning && styles.warning,
      ]}
    >
      {isWarning && <Icon name="alert" color="onPrimary" size={20} />}
      <AppText
        variant="secondary"
        color={isWarning ? 'onPrimary' : 'onTimer'}
        style={styles.message}
      >
        {message}
      </AppText>
      {undoAction && (
        <AppButton
          label="Undo"
          ignoresDoubleTap
          variant="text"
          color={isWarning ? 'onPrimary' : 'timerAccent'}
          onPress={() => {
            dispatch(toastDismissed());
            dispatch(undoAction);
          }}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.sheetWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.brandDark,
    boxShadow: `0 2px 8px ${colors.backdrop}`,
  },
  warning: { backgroundColor: colors.critical },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
