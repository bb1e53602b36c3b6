import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { GroupLabel } from '../../components/common/GroupLabel';
import { IconTile } from '../../components/common/IconTile';
import { Touchable } from '../../components/common/Touchable';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import type { TopicGroup } from './types';

/** The window width, at font scale 1, from which two links fit side by side. */
const TWO_COLUMN_WIDTH = 320;

interface Props {
  groups: TopicGroup[];
  onSelect: (title: string) => void;
}

export const Contents = ({ groups, onSelect }: Props) => {
  const { width, fontScale } = useWindowDimensions();
  const linkWidth = width / fontScale >= TWO_COLUMN_WIDTH ? '50%' : '100%';
  return (
    <View style={styles.contents}>
      {groups.map(group => (
        <Fragment key={group.title}>
          <GroupLabel>{group.title}</GroupLabel>
          <Card>
            <View style={styles.grid}>
              {group.topics.map(({ title, icon, tone }) => (
                <Touchable
                  key={title}
                  role="link"
                  aria-label={title}
                  onPress={() => onSelect(title)}
                  style={[layoutStyles.row, styles.link, { width: linkWidth }]}
                >
                  <IconTile icon={icon} tone={tone} size={36} />
                  <AppText variant="tab" style={layoutStyles.fill}>
                    {title}
                  </AppText>
                </Touchable>
              ))}
            </View>
          </Card>
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  contents: { gap: spacing.md, marginBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  link: {
    minHeight: 54,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
});
