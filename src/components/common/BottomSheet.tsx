import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalBounds } from '../../shared/hooks/useModalBounds';
import { useModalRegistration } from '../../shared/hooks/useModalRegistration';
import { useIsShortWindow } from '../../shared/hooks/useWindowLayout';
import { layoutStyles } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { createPressHandler } from './doubleTap';
import { IconButton } from './IconButton';
import { Toast } from './Toast';

interface Props {
  /** The accessible name, also shown with a close button unless `hidesTitle` is set. */
  title: string;
  hidesTitle?: boolean;
  onDismiss: () => void;
  /** Stays on screen while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. It renders in a portal outside the
 * navigator, so its children cannot read the current route.
 */
export const BottomSheet = ({
  title,
  hidesTitle = false,
  onDismiss,
  footer,
  children,
}: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, maxHeight } = useModalBounds(sizes.sheetWidth, 0);
  const isShortWindow = useIsShortWindow();
  useModalRegistration();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={createPressHandler({
          onPress: onDismiss,
          ignoresDoubleTap: true,
        })}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.container, { width }]}
      >
        <View
          style={[
            isShortWindow ? styles.shortToastArea : styles.toastArea,
            { maxHeight },
          ]}
        >
          <View
            role="dialog"
            aria-label={title}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.handle} />
            {!hidesTitle && (
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="title"
                  style={layoutStyles.fill}
                >
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  accessibilityLabel="Close"
                  onPress={onDismiss}
                />
              </View>
            )}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && (
              <View
                style={[
                  styles.content,
                  styles.footer,
                  !hidesTitle && styles.footerDivider,
                ]}
              >
                {footer}
              </View>
            )}
          </View>
          <Toast edge="top" />
        </View>
      </Modal>
    </Portal>
  );
};

const TOAST_AREA_HEIGHT = 64;

const useStyles = createThemedStyles(colors => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: {
    alignSelf: 'center',
    shadowOpacity: 0,
  },
  toastArea: { paddingTop: TOAST_AREA_HEIGHT },
  shortToastArea: { paddingTop: spacing.sm },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
  footerDivider: { borderTopWidth: 1, borderColor: colors.divider },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
