import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { PatientGate } from '../../components/episode/PatientGate';
import { getChecklist } from '../../content';
import type { ActionItem } from '../../content/schema';
import type { ScreenProps } from '../../routes/routes';
import { listMedicationItems } from '../../shared/episode/itemRecords';
import { listAnswerItems } from '../../shared/episode/timerDisplay';
import type { ActiveTimer } from '../../shared/episode/timers';
import { useEpisodeOverlay } from '../../shared/hooks/useEpisodeOverlay';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/theme';
import { ChecklistBody } from './ChecklistBody';
import { ChecklistHeader } from './ChecklistHeader';
import { ItemSheet, type ItemSheetContent } from './ItemSheet';
import { QuickCallBar } from './QuickCallBar';
import { StatusStrip } from './status/StatusStrip';

export const ChecklistScreen = ({ route }: ScreenProps<'Checklist'>) => {
  const styles = useStyles();
  const { checklistId, continuation } = route.params;
  const checklist = getChecklist(checklistId);
  const isLandscape = useWindowLayout() === 'landscape';
  const { subject, open, close } =
    useEpisodeOverlay<ItemSheetContent>('change');

  const openDoses = useCallback(
    (action: ActionItem) =>
      open({
        title: action.text,
        detail: action.detail,
        caution: action.caution,
        checklistId,
        items: listMedicationItems(checklistId, action),
      }),
    [checklistId, open],
  );
  const openTimer = (activeTimer: ActiveTimer) =>
    open({
      title: activeTimer.timer.label,
      checklistId: activeTimer.checklistId,
      items: listAnswerItems(activeTimer),
    });

  const shortcuts = (
    <>
      <StatusStrip checklistId={checklistId} onSelectTimer={openTimer} />
      <QuickCallBar checklist={checklist} isInSideRail={isLandscape} />
    </>
  );
  return (
    <PatientGate title={checklist.title}>
      <Screen
        header={<ChecklistHeader checklist={checklist} />}
        hasHeaderDivider={false}
        footer={!isLandscape && shortcuts}
      >
        <View style={styles.columns}>
          <ChecklistBody
            checklist={checklist}
            continuation={continuation}
            onOpenDoses={openDoses}
          />
          {isLandscape && (
            <View style={styles.sideRail}>
              <ScrollView>{shortcuts}</ScrollView>
            </View>
          )}
        </View>
      </Screen>
      {subject && <ItemSheet {...subject} onClose={close} />}
    </PatientGate>
  );
};

const useStyles = createThemedStyles(colors => ({
  columns: { flex: 1, flexDirection: 'row' },
  sideRail: {
    width: '32%',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
