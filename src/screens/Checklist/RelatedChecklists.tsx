import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { getChecklistIcon } from '../../components/common/checklistIcon';
import { GroupLabel } from '../../components/common/GroupLabel';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { CARDIAC_ARREST_ID, getChecklist, offersArrest } from '../../content';
import type { Checklist } from '../../content/schema';
import { radii, sizes, spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';
import { useEscalation } from './useEscalation';

export const RelatedChecklists = memo(
  ({ checklist }: { checklist: Checklist }) => {
    const colors = useColors();
    const escalateToChecklist = useEscalation();
    const relatedIds = offersArrest(checklist)
      ? [CARDIAC_ARREST_ID, ...checklist.relatedChecklistIds]
      : checklist.relatedChecklistIds;
    return (
      <>
        <GroupLabel>Related checklists</GroupLabel>
        {/* An escalation never asks about the patient, so the list must not see this touch. */}
        <View
          onTouchStart={event => event.stopPropagation()}
          style={styles.links}
        >
          {relatedIds.map(getChecklist).map(related => {
            const isArrest = related.id === CARDIAC_ARREST_ID;
            const color = isArrest ? 'critical' : 'primary';
            const backgroundColor = isArrest
              ? colors.criticalContainer
              : colors.surface;
            return (
              <Touchable
                key={related.id}
                ignoresDoubleTap
                aria-label={`Open ${related.title}`}
                onPress={() => escalateToChecklist(related.id)}
                style={[styles.link, { backgroundColor }]}
              >
                <Icon name={getChecklistIcon(related)} color={color} />
                <AppText variant="button" color={color} style={styles.label}>
                  {related.title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
