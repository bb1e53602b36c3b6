import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'stethoscope',
    title: 'For licensed providers',
    text: 'Informational only, for labor and delivery and any obstetric or postpartum setting.',
  },
  {
    icon: 'head-lightbulb-outline',
    title: 'Your judgment comes first',
    text: 'It does not replace clinical judgment, and it is not medical advice for patients.',
  },
  {
    icon: 'clipboard-check-outline',
    title: 'Check it against your protocols',
    text: 'An AI model compiled this content from published sources, and no clinician has reviewed it. Have your unit review it before use.',
  },
];

export const DisclaimerPoints = () => (
  <View style={styles.list}>
    {POINTS.map(({ icon, title, text }) => (
      <View key={title} style={styles.point}>
        <IconTile icon={icon} />
        <View style={layoutStyles.fill}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  point: { flexDirection: 'row', gap: spacing.md },
});
