import { memo } from 'react';
import { AppText } from '../../components/common/AppText';
import { ChecklistRows } from '../../components/common/ChecklistRows';
import { GroupLabel } from '../../components/common/GroupLabel';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { CARDIAC_ARREST_ID, checklists, getChecklist } from '../../content';
import { useDeferredRowLimit } from '../../shared/hooks/useDeferredRowLimit';
import { layoutStyles } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { useOpenChecklist } from './useOpenChecklist';

const commonChecklists = checklists.filter(
  ({ category }) => category === 'common',
);
const rareChecklists = checklists
  .filter(({ category }) => category === 'rare')
  .sort((a, b) => (a.title < b.title ? -1 : 1));

/** The pinned row and the common group. */
const LEADING_ROW_COUNT = 1 + commonChecklists.length;

export const ChecklistGroups = memo(() => {
  const styles = useStyles();
  const openChecklist = useOpenChecklist();
  const rareRowLimit = useDeferredRowLimit() - LEADING_ROW_COUNT;
  const { title } = getChecklist(CARDIAC_ARREST_ID);
  return (
    <>
      <Touchable
        aria-label={`${title}, pinned`}
        onPress={() => openChecklist(CARDIAC_ARREST_ID)}
        style={styles.pinned}
      >
        <Icon name="heart-pulse" color="critical" size={30} />
        <AppText variant="rowTitle" color="critical" style={layoutStyles.fill}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="critical" />
      </Touchable>
      <GroupLabel>Common</GroupLabel>
      <ChecklistRows checklists={commonChecklists} onSelect={openChecklist} />
      {rareRowLimit > 0 && (
        <>
          <GroupLabel>Rare</GroupLabel>
          <ChecklistRows
            checklists={rareChecklists.slice(0, rareRowLimit)}
            onSelect={openChecklist}
          />
        </>
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  pinned: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingLeft: 18,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.criticalContainer,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
}));
