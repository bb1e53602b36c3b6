import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectHasOpenModal } from '../../shared/redux/overlaysSlice';
import { createThemedStyles } from '../../styles/theme';
import { StorageNotice } from './StorageNotice';
import { Toast } from './Toast';

interface Props {
  header: ReactNode;
  hasHeaderDivider?: boolean;
  /** Stays above the keyboard and the home bar. Usually a `FooterActions`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, storage notice and toast. */
export const Screen = ({
  header,
  hasHeaderDivider = true,
  footer,
  children,
}: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom };
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.header,
          hasHeaderDivider && styles.headerDivider,
          sideInsets,
          { paddingTop: insets.top },
        ]}
      >
        {header}
        <StorageNotice />
      </View>
      <View style={[styles.body, sideInsets, !footer && bottomInset]}>
        <View style={styles.body}>
          {children}
          <ScreenToast />
        </View>
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, bottomInset]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
};

/** An open sheet shows the toast itself, above its backdrop. */
const ScreenToast = () => {
  const isFocused = useIsFocused();
  const hasOpenModal = useAppSelector(selectHasOpenModal);
  return isFocused && !hasOpenModal ? <Toast edge="bottom" /> : null;
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface },
  headerDivider: { borderBottomWidth: 1, borderColor: colors.divider },
  body: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
