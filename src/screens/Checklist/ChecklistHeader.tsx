import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { UnconfirmedPatientBanner } from '../../components/episode/ContinuationBanner';
import type { Checklist } from '../../content/schema';
import { useEpisodeOverlay } from '../../shared/hooks/useEpisodeOverlay';
import {
  useIsNarrowWindow,
  useWindowLayout,
} from '../../shared/hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';
import { ResetDialog } from './ResetDialog';
import { RunControls } from './RunControls';

export const ChecklistHeader = ({ checklist }: { checklist: Checklist }) => {
  const resetDialog = useEpisodeOverlay('touch');
  const isPortrait = useWindowLayout() === 'portrait';
  const paddingHorizontal = useIsNarrowWindow() ? spacing.sm : spacing.lg;
  const controls = <RunControls checklist={checklist} />;
  return (
    <>
      <ScreenHeader title={checklist.title}>
        {!isPortrait && <View style={styles.inlineControls}>{controls}</View>}
        <AppButton
          label="Reset"
          variant="text"
          color="textSecondary"
          onPress={() => resetDialog.open(true)}
        />
      </ScreenHeader>
      {isPortrait && <View style={{ paddingHorizontal }}>{controls}</View>}
      <UnconfirmedPatientBanner />
      {resetDialog.subject && (
        <ResetDialog checklist={checklist} onClose={resetDialog.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  inlineControls: { width: 340, maxWidth: '56%' },
});
