import { Fragment, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useModalRegistration } from '../../shared/hooks/useModalRegistration';
import { layoutStyles } from '../../styles/layout';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface DropdownOption {
  label: string;
  icon?: IconName;
  isCritical?: boolean;
  onSelect: () => void;
}

interface Props {
  /** Heads the menu, which can cover the row that it belongs to. */
  title: string;
  value: string | undefined;
  isCritical: boolean;
  options: DropdownOption[];
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export const Dropdown = ({
  title,
  value,
  isCritical,
  options,
  isOpen,
  onOpen,
  onClose,
}: Props) => {
  const styles = useStyles();
  const valueColor = isCritical ? 'critical' : 'text';
  const anchor = (
    <Touchable
      aria-label={`${title} value: ${value ?? 'select'}`}
      aria-expanded={isOpen}
      onPress={onOpen}
      style={[styles.anchor, isCritical && styles.criticalAnchor]}
    >
      <AppText
        variant={value ? 'label' : 'secondary'}
        color={value ? valueColor : 'textSecondary'}
        style={layoutStyles.fill}
      >
        {value ?? 'Select'}
      </AppText>
      <Icon name="menu-down" color={valueColor} />
    </Touchable>
  );

  // A Menu that is reopened during its closing animation stops opening, so each opening mounts a new one.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      anchor={anchor}
      onDismiss={onClose}
      contentStyle={styles.menu}
    >
      <OpenMenuEffects onClose={onClose} />
      <AppText variant="label" color="lab" style={styles.title}>
        {title}
      </AppText>
      <View role="menu" aria-label={title}>
        {options.map(option => (
          <Fragment key={option.label}>
            <View style={styles.divider} />
            <Touchable
              role="menuitem"
              ignoresDoubleTap
              aria-label={option.label}
              onPress={() => {
                onClose();
                option.onSelect();
              }}
              style={styles.option}
            >
              <AppText
                variant={option.label === value ? 'rowTitle' : 'row'}
                color={option.isCritical ? 'critical' : 'text'}
                style={styles.optionLabel}
              >
                {option.label}
              </AppText>
              {option.icon && (
                <Icon
                  name={option.icon}
                  color={option.isCritical ? 'critical' : 'textSecondary'}
                  size={20}
                />
              )}
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Menu>
  );
};

/** Paper's Menu closes on Android's back button but lets the navigator go back as well. */
const OpenMenuEffects = ({ onClose }: Pick<Props, 'onClose'>) => {
  useModalRegistration();
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onClose]);
  return null;
};

const useStyles = createThemedStyles(colors => ({
  anchor: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  criticalAnchor: { borderColor: colors.critical },
  menu: {
    minWidth: 200,
    maxWidth: 300,
    paddingVertical: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.lab,
    backgroundColor: colors.labContainer,
  },
  title: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  divider: { height: 1, backgroundColor: colors.lab, opacity: 0.2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  optionLabel: { flexShrink: 1 },
}));
