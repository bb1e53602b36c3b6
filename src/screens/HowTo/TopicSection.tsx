import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Notice } from '../../components/common/Notice';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { keepUnitsAttached } from '../../shared/utils/text';
import { layoutStyles } from '../../styles/layout';
import { radii, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import type { Topic } from './types';

export const TopicSection = ({ topic }: { topic: Topic }) => {
  const styles = useStyles();
  const isWide = useWindowLayout() !== 'portrait';
  const { title, icon, tone, Illustration, steps, note } = topic;
  return (
    <Card>
      <View style={styles.section}>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <AppText role="heading" variant="title" style={layoutStyles.fill}>
            {title}
          </AppText>
        </View>
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View
            aria-hidden
            testID="illustration"
            style={[styles.illustration, isWide && styles.wideIllustration]}
          >
            <AppText variant="caption" color="textSecondary" isInBar>
              Example
            </AppText>
            <View style={styles.sample}>
              <Illustration />
            </View>
          </View>
          <View style={[styles.steps, isWide && layoutStyles.fill]}>
            {steps.map((step, index) => (
              <Step key={step} number={index + 1} text={step} />
            ))}
          </View>
        </View>
        {note !== undefined && (
          <Notice tone="primary" icon="information" message={note} />
        )}
      </View>
    </Card>
  );
};

const Step = ({ number, text }: { number: number; text: string }) => {
  const styles = useStyles();
  // The split leaves the bracketed labels at the odd indexes.
  const parts = keepUnitsAttached(text).split(/[[\]]/);
  return (
    <View accessible style={styles.step}>
      <View style={styles.number}>
        <AppText variant="label" color="onPrimary" isCentered isInBar>
          {number}
        </AppText>
      </View>
      <AppText style={layoutStyles.fill}>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} variant="button">
              {part}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  section: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { gap: spacing.lg },
  wideBody: { flexDirection: 'row' },
  illustration: {
    gap: spacing.xs,
    padding: 10,
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  wideIllustration: { width: '50%' },
  sample: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  steps: { gap: 10 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 24,
    minHeight: 24,
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
}));
