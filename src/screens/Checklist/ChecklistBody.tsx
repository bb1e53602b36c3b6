import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ContinuationBanner } from '../../components/episode/ContinuationBanner';
import { getSectionItems } from '../../content';
import type { ActionItem, Checklist } from '../../content/schema';
import type { Continuation } from '../../shared/episode/model';
import { useDeferredRowLimit } from '../../shared/hooks/useDeferredRowLimit';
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
    const rowLimit = useDeferredRowLimit();
    const isComplete = rowLimit === Infinity;
    // A tablet shows the labs and medications at once, in a second column.
    const hasLastSections = isComplete || isTablet;
    const actions = getSectionItems(checklist).action.slice(0, rowLimit);

    const sections: SectionContent[] = [
      {
        kind: 'action',
        content: (
          <>
            {continuation && <ContinuationBanner {...continuation} />}
            {checklist.tracksBloodLoss && (
              <BloodLossCard checklistId={checklist.id} />
            )}
            {checklist.stages.map(stage => (
              <ActionStage
                key={stage.id}
                checklist={checklist}
                stage={stage}
                rowCount={
                  actions.filter(action => action.stageId === stage.id).length
                }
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
        content: hasLastSections && <LabSection checklist={checklist} />,
      },
      {
        kind: 'medication',
        content: hasLastSections && (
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
