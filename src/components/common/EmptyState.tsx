import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The button for the next step. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: Props) => {
  const isLandscape = useWindowLayout() === 'landscape';
  return (
    <View style={[styles.container, isLandscape && styles.compact]}>
      {!isLandscape && <Illustration icon={icon} tone={tone} />}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
};

const Illustration = ({ icon, tone }: { icon: IconName; tone: Tone }) => {
  const colors = useColors();
  return (
    <View style={styles.illustration} aria-hidden>
      <Svg width={168} height={112} style={StyleSheet.absoluteFill}>
        <Circle cx={84} cy={56} r={54} fill={colors.surface} />
        <Circle cx={84} cy={56} r={40} fill={colors[`${tone}Container`]} />
        <Circle cx={148} cy={22} r={6} fill={colors[tone]} opacity={0.35} />
        <Circle cx={22} cy={92} r={4} fill={colors[tone]} opacity={0.5} />
        <Rect x={0} y={34} width={24} height={6} rx={3} fill={colors.surface} />
        <Rect
          x={143}
          y={74}
          width={24}
          height={6}
          rx={3}
          fill={colors.surface}
        />
      </Svg>
      <View>
        <Icon name={icon} color={tone} size={44} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: 400,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { maxWidth: '100%', paddingVertical: spacing.xs },
  illustration: {
    width: 168,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  action: { minWidth: 160, marginTop: spacing.md },
});
