import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { SECTION_STYLES } from '../../components/common/sectionStyles';
import { getSectionItems } from '../../content';
import type { Checklist, SectionKind } from '../../content/schema';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { CheckRow } from './rows/CheckRow';
import { LabRow } from './rows/LabRow';
import { MedicationRow } from './rows/MedicationRow';

interface Props {
  checklist: Checklist;
}

const SectionHeading = ({ kind }: { kind: SectionKind }) => {
  const { title, icon, tone } = SECTION_STYLES[kind];
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} color={tone} />
      <AppText role="heading" variant="title" color={tone}>
        {title}
      </AppText>
    </View>
  );
};

export const ConsiderSection = memo(({ checklist }: Props) => (
  <>
    <SectionHeading kind="consider" />
    <Card>
      <View style={styles.recognition}>
        <AppText variant="label" color="warning">
          How to recognize it
        </AppText>
        {checklist.recognition.map(({ text }) => (
          <View key={text} style={styles.criterion}>
            <AppText color="warning" aria-hidden>
              •
            </AppText>
            <AppText style={layoutStyles.fill}>{text}</AppText>
          </View>
        ))}
      </View>
    </Card>
    <Card>
      {getSectionItems(checklist).consider.map(item => (
        <CheckRow key={item.id} checklistId={checklist.id} item={item} />
      ))}
    </Card>
  </>
));

export const LabSection = memo(({ checklist }: Props) => (
  <>
    <SectionHeading kind="lab" />
    <Card>
      {getSectionItems(checklist).lab.map(item => (
        <LabRow key={item.id} checklistId={checklist.id} item={item} />
      ))}
    </Card>
  </>
));

export const MedicationSection = memo(({ checklist }: Props) => (
  <>
    <SectionHeading kind="medication" />
    {getSectionItems(checklist).medication.map(item => (
      <Card key={item.id}>
        <MedicationRow checklistId={checklist.id} item={item} />
      </Card>
    ))}
  </>
));

const styles = StyleSheet.create({
  recognition: { gap: spacing.xs, padding: spacing.md },
  criterion: { flexDirection: 'row', gap: spacing.sm },
});
