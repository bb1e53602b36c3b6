import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = ({ icon, tone = 'primary', size = 42 }: Props) => {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3.5,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.57)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
