import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ContinuationBanner } from '../../components/episode/ContinuationBanner';
import type { ActionItem, Checklist } from '../../content/schema';
import type { Continuation } from '../../shared/episode/model';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { formatCount } from '../../shared/utils/text';
import { layoutStyles } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { ActionStage } from './ActionStage';
import { BloodLossCard } from './bloodLoss/BloodLossCard';
import { RelatedChecklists } from './RelatedChecklists';
import { SectionScroller, type SectionContent } from './SectionScroller';
import { ConsiderSection, LabSection, MedicationSection } from './sections';

interface Props {
  checklist: Checklist;
  continuation: Continuation | undefined;
  onOpenDoses: (item: ActionItem) => void;
}

export const ChecklistBody = memo(
  ({ checklist, continuation, onOpenDoses }: Props) => {
    const styles = useStyles();
    const isTablet = useWindowLayout() === 'tablet';
    // The first stage appears at once; React renders the rest right after, without blocking taps.
    const isComplete = useDeferredValue(true, false);
    const stages = isComplete ? checklist.stages : checklist.stages.slice(0, 1);

    const sections: SectionContent[] = [
      {
        kind: 'action',
        content: (
          <>
            {continuation && <ContinuationBanner {...continuation} />}
            {checklist.tracksBloodLoss && (
              <BloodLossCard checklistId={checklist.id} />
            )}
            {stages.map(stage => (
              <ActionStage
                key={stage.id}
                checklist={checklist}
                stage={stage}
                onOpenDoses={onOpenDoses}
              />
            ))}
            {isComplete && <RelatedChecklists checklist={checklist} />}
          </>
        ),
      },
      {
        kind: 'consider',
        content: isComplete && <ConsiderSection checklist={checklist} />,
      },
      {
        kind: 'lab',
        content: isComplete && <LabSection checklist={checklist} />,
      },
      {
        kind: 'medication',
        content: isComplete && (
          <>
            <MedicationSection checklist={checklist} />
            <ReferencesLink checklist={checklist} />
          </>
        ),
      },
    ];

    if (!isTablet) {
      return <SectionScroller sections={sections} />;
    }
    return (
      <View style={[layoutStyles.fill, styles.columns]}>
        <SectionScroller sections={sections.slice(0, 2)} />
        <View style={styles.columnDivider} />
        <SectionScroller sections={sections.slice(2)} />
      </View>
    );
  },
);

const ReferencesLink = ({ checklist }: Pick<Props, 'checklist'>) => {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="book-open-variant-outline"
        title="References"
        subtitle={formatCount(checklist.references.length, 'source')}
        onPress={() =>
          navigation.navigate('References', { checklistId: checklist.id })
        }
      />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row' },
  columnDivider: { width: 1, backgroundColor: colors.divider },
}));
