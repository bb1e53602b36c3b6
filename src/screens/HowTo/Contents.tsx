import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { GroupLabel } from '../../components/common/GroupLabel';
import { IconTile } from '../../components/common/IconTile';
import { Touchable } from '../../components/common/Touchable';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import type { TopicGroup } from './types';

interface Props {
  groups: TopicGroup[];
  onSelect: (title: string) => void;
}

export const Contents = ({ groups, onSelect }: Props) => (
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
                style={[layoutStyles.row, styles.link]}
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

const styles = StyleSheet.create({
  contents: { gap: spacing.md, marginBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  link: {
    width: '50%',
    minHeight: 54,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
