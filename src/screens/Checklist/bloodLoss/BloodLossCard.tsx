import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { sumBloodLoss } from '../../../shared/episode/itemRecords';
import { useEpisodeOverlay } from '../../../shared/hooks/useEpisodeOverlay';
import { selectRecords } from '../../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { formatVolume } from '../../../shared/utils/text';
import { layoutStyles } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { typography } from '../../../styles/typography';
import { BloodLossSheet } from './BloodLossSheet';

export const BloodLossCard = memo(
  ({ checklistId }: { checklistId: string }) => {
    const sheet = useEpisodeOverlay('change');
    const totalMl = useAppSelector(state => sumBloodLoss(selectRecords(state)));
    return (
      <>
        <Card>
          <View style={styles.content}>
            <Icon name="water" color="critical" size={30} />
            <View accessible style={layoutStyles.fill}>
              <AppText variant="secondary" color="textSecondary">
                Blood loss so far
              </AppText>
              <AppText
                variant={totalMl > 0 ? 'headline' : 'row'}
                style={styles.total}
              >
                {totalMl > 0 ? formatVolume(totalMl) : 'None entered'}
              </AppText>
            </View>
            <AppButton
              label="Add"
              accessibilityLabel="Add blood loss"
              icon="plus"
              variant="outlined"
              onPress={() => sheet.open(true)}
            />
          </View>
        </Card>
        {sheet.subject && (
          <BloodLossSheet checklistId={checklistId} onClose={sheet.close} />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  total: { marginTop: -spacing.xs, lineHeight: typography.headline.lineHeight },
});
