import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { CallSheet } from '../../components/phone/CallSheet';
import { CATEGORY_ICONS } from '../../components/phone/categoryIcons';
import type { Checklist } from '../../content/schema';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectAllEntries } from '../../shared/redux/phoneBook/selectors';
import { BLOOD_BANK_VALUES } from '../../shared/utils/phoneEntries';
import { listQuickCallEntries } from '../../shared/utils/quickCall';
import { layoutStyles } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { BAR_FONT_SCALE_LIMIT } from '../../styles/typography';

/** The average advance of a caption character. */
const CHARACTER_WIDTH = 6.6;
const MAXIMUM_LINE_COUNT = 2;

interface Props {
  checklist: Checklist;
  /** A narrow vertical rail, on a phone on its side. */
  isInSideRail: boolean;
}

/** An estimate of the narrowest tile that holds `label` in two lines without breaking a word. */
const getMinimumTileWidth = (label: string, fontScale: number): number => {
  const lineLength = Math.max(
    label.length / MAXIMUM_LINE_COUNT,
    ...label.split(' ').map(word => word.length),
  );
  const textWidth =
    lineLength * CHARACTER_WIDTH * Math.min(fontScale, BAR_FONT_SCALE_LIMIT);
  return Math.max(sizes.touchTarget, textWidth + spacing.xs);
};

/** Labels wrap and are never truncated: "OB Code Team A" and "OB Code Team B" must differ. */
export const QuickCallBar = ({ checklist, isInSideRail }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [calledEntryId, setCalledEntryId] = useState<string>();
  const allEntries = useAppSelector(selectAllEntries);
  const entries = useMemo(
    () => listQuickCallEntries(allEntries, checklist),
    [allEntries, checklist],
  );
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = entries.reduce(
    (sum, { label }) =>
      sum + getMinimumTileWidth(label, fontScale) + spacing.xs,
    sizes.touchTarget + 2 * spacing.sm,
  );
  const isGrid =
    !isInSideRail && rowWidth > Math.min(width, sizes.contentWidth);

  return (
    <View
      role="toolbar"
      aria-label="Quick call"
      style={[styles.bar, !isInSideRail && styles.row]}
    >
      <View style={isInSideRail ? styles.railTiles : styles.tiles}>
        {entries.length === 0 && <AddNumberPrompt checklist={checklist} />}
        {entries.map(({ id, label, category }) => (
          <Touchable
            key={id}
            aria-label={`Call ${label}`}
            onPress={() => setCalledEntryId(id)}
            style={[
              styles.tile,
              isInSideRail ? styles.railTile : styles.rowTile,
              isGrid && styles.gridTile,
              !isGrid &&
                !isInSideRail && {
                  minWidth: getMinimumTileWidth(label, fontScale),
                },
            ]}
          >
            {!isGrid && <Icon name={CATEGORY_ICONS[category]} size={22} />}
            <AppText
              variant="caption"
              color="primary"
              isCentered={!isInSideRail}
              isInBar
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Touchable
        aria-label="All numbers"
        onPress={() => navigation.navigate('PhoneBook')}
        style={isInSideRail ? styles.railTile : styles.allNumbers}
      >
        <Icon name="dots-horizontal" color="textSecondary" size={22} />
        <AppText variant="caption" color="textSecondary" isInBar>
          {isInSideRail ? 'All numbers' : 'All'}
        </AppText>
      </Touchable>
      {calledEntryId !== undefined && (
        <CallSheet
          entryId={calledEntryId}
          onClose={() => setCalledEntryId(undefined)}
        />
      )}
    </View>
  );
};

/** Prefills the editor so that the new entry appears in this bar. */
const AddNumberPrompt = ({ checklist }: Pick<Props, 'checklist'>) => {
  const navigation = useNavigation();
  const hasBloodBank = useAppSelector(state =>
    selectAllEntries(state).some(entry => entry.category === 'blood_bank'),
  );
  const linkedChecklistIds = checklist.defaultPhoneCategories.includes(
    'blood_bank',
  )
    ? []
    : [checklist.id];
  return (
    <AppButton
      label={hasBloodBank ? 'Add a number to call' : 'Add your blood bank'}
      icon="phone-plus"
      variant="tonal"
      onPress={() =>
        navigation.navigate('PhoneEntryEditor', {
          initialValues: {
            ...(!hasBloodBank && BLOOD_BANK_VALUES),
            linkedChecklistIds,
          },
        })
      }
      style={useStyles().prompt}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    padding: spacing.sm,
  },
  row: { flexDirection: 'row' },
  tiles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  railTiles: { gap: spacing.xs },
  tile: {
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  rowTile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  gridTile: {
    justifyContent: 'center',
    minWidth: '45%',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  railTile: { ...layoutStyles.row, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  allNumbers: { alignItems: 'center', justifyContent: 'center' },
  prompt: { flexGrow: 1, flexShrink: 1 },
}));
