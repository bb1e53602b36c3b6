import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { ColorName } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { useColors } from '../../../styles/theme';
import type { TextVariant } from '../../../styles/typography';

interface Appearance {
  color: ColorName;
  background: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  filled: { color: 'onPrimary', background: 'primary' },
  tonal: { color: 'primary', background: 'primaryContainer' },
  outlined: { color: 'primary', background: 'surface', border: 'primary' },
  plain: { color: 'textSecondary', background: 'surface' },
  field: { color: 'text', background: 'background' },
  dark: { color: 'onTimer', background: 'timerBackground' },
  warning: { color: 'warning', background: 'warningContainer' },
  critical: { color: 'critical', background: 'criticalContainer' },
  criticalField: {
    color: 'critical',
    background: 'surface',
    border: 'critical',
  },
  due: { color: 'onPrimary', background: 'critical' },
} as const;

interface ControlProps {
  label: string;
  icon?: IconName;
  appearance?: keyof typeof APPEARANCES;
  variant?: TextVariant;
  /** A small line above `label`. */
  caption?: string;
  /** Places `icon` above `label`. */
  isStacked?: boolean;
  /** Content at the trailing edge. */
  children?: ReactNode;
}

/** A picture of a control. Unlike the real one, it takes no touch and no keyboard focus. */
export const SampleControl = ({
  label,
  icon,
  appearance = 'outlined',
  isStacked = false,
  variant = isStacked ? 'caption' : 'label',
  caption,
  children,
}: ControlProps) => {
  const colors = useColors();
  const isCentered =
    caption === undefined && children === undefined && appearance !== 'field';
  const {
    color,
    background,
    border = background,
  }: Appearance = APPEARANCES[appearance];
  return (
    <View
      style={[
        styles.control,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {caption !== undefined && (
        <AppText variant="caption" color={color} isInBar>
          {caption}
        </AppText>
      )}
      <View
        style={[
          isStacked ? styles.stack : styles.line,
          isCentered && styles.centered,
        ]}
      >
        {icon && <Icon name={icon} color={color} size={18} />}
        <AppText
          variant={variant}
          color={color}
          isCentered={isCentered}
          isInBar
          style={children ? styles.leadingLabel : styles.label}
        >
          {label}
        </AppText>
        {children}
      </View>
    </View>
  );
};

/** Lays out controls side by side, wrapping on a narrow screen. */
export const ControlRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.controlRow}>{children}</View>
);

/** A padded card that stands for a sheet, a bar or a part of a screen. */
export const Panel = ({ children }: { children: ReactNode }) => (
  <Card>
    <View style={styles.panel}>{children}</View>
  </Card>
);

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stack: { alignItems: 'center', paddingTop: 2 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  leadingLabel: { flex: 1 },
  controlRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  panel: { gap: spacing.sm, padding: 10 },
});
