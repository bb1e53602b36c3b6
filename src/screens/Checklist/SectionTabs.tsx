import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SECTION_STYLES } from '../../components/common/sectionStyles';
import { Touchable } from '../../components/common/Touchable';
import type { SectionKind } from '../../content/schema';
import { spacing } from '../../styles/spacing';
import { createThemedStyles, useColors } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

interface Props {
  kinds: SectionKind[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export const SectionTabs = ({ kinds, currentIndex, onSelect }: Props) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabs}>
      {kinds.map((kind, index) => {
        const { title, tone } = SECTION_STYLES[kind];
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onSelect(index)}
            style={[styles.tab, isCurrent && { borderColor: colors[tone] }]}
          >
            <AppText
              variant="tab"
              style={isCurrent && styles.currentLabel}
              color={isCurrent ? tone : 'textSecondary'}
              isCentered
              isInBar
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  currentLabel: { fontFamily: fontFamilies.bold },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
}));
