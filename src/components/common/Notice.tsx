import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepUnitsAttached } from '../../shared/utils/text';
import type { Tone } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  message: ReactNode;
  tone?: Tone;
  icon?: IconName;
  /** Text buttons, shown beside the message where they fit. */
  children?: ReactNode;
}

export const Notice = ({
  message,
  tone = 'warning',
  icon = tone === 'critical' ? 'alert-circle' : 'alert',
  children,
}: Props) => {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.content}>
        <View style={styles.icon}>
          <Icon name={icon} color={tone} size={18} />
        </View>
        <AppText variant="secondary" color={tone} style={styles.message}>
          {typeof message === 'string' ? keepUnitsAttached(message) : message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 208,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
