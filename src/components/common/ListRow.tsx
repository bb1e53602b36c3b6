import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export const ListRow = ({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
}: Props) => {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
