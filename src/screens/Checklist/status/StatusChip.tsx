import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { radii, spacing } from '../../../styles/spacing';
import { useColors } from '../../../styles/theme';

const APPEARANCES = {
  upcoming: { background: 'warningContainer', content: 'warning' },
  due: { background: 'critical', content: 'onPrimary' },
  running: { background: 'timerBackground', content: 'onTimer' },
} as const;

interface Props {
  appearance: keyof typeof APPEARANCES;
  title: string;
  accessibilityLabel: string;
  /** The second line: an icon with text, or the children. */
  status?: { icon: IconName; text: string };
  children?: ReactNode;
  onPress: () => void;
}

export const StatusChip = ({
  appearance,
  title,
  accessibilityLabel,
  status,
  children,
  onPress,
}: Props) => {
  const { background, content } = APPEARANCES[appearance];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      ignoresDoubleTap
      onPress={onPress}
      style={[styles.chip, { backgroundColor }]}
    >
      <View style={styles.text}>
        <AppText variant="caption" color={content} isInBar>
          {title}
        </AppText>
        {status && (
          <View style={styles.status}>
            <Icon name={status.icon} color={content} size={16} />
            <AppText variant="label" color={content} isInBar>
              {status.text}
            </AppText>
          </View>
        )}
        {children}
      </View>
      {appearance === 'running' && (
        <Icon name="chevron-right" color={content} size={20} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
