import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SECTION_STYLES } from '../../components/common/sectionStyles';
import type { Checklist, Item } from '../../content/schema';
import { describeMedication } from '../../shared/episode/doses';
import { spacing } from '../../styles/spacing';

const listLines = (item: Item): (string | undefined)[] => {
  if ('medication' in item) {
    const { interval, maximumDoseText, caution } = item.medication;
    return [
      describeMedication(item),
      item.text,
      interval,
      maximumDoseText,
      caution,
    ];
  }
  if ('labOptions' in item) {
    const prompts = Object.entries(item.criticalLabPrompts ?? {});
    return [
      item.text,
      ...prompts.map(([value, prompt]) => `${value}: ${prompt}`),
    ];
  }
  return [item.text, item.detail, 'caution' in item ? item.caution : undefined];
};

const ItemList = ({ items }: { items: Item[] }) => (
  <Card>
    {items.map(item => {
      const [title, ...details] = listLines(item).filter(Boolean);
      return (
        <View key={item.id} style={styles.item}>
          <AppText variant="row">{title}</AppText>
          {details.map(line => (
            <AppText key={line} variant="secondary" color="textSecondary">
              {line}
            </AppText>
          ))}
        </View>
      );
    })}
  </Card>
);

export const ReadOnlyChecklist = ({ checklist }: { checklist: Checklist }) => {
  const [actions, ...otherSections] = checklist.sections;
  return (
    <>
      <AppText role="heading" variant="headline">
        {checklist.title}
      </AppText>
      <Notice message="Read-only: doses already given are not shown here." />
      {checklist.stages.map(({ id, title, criteria }) => (
        <Fragment key={id}>
          <AppText role="heading" variant="rowTitle" color="primary">
            {criteria ? `${title}: ${criteria}` : title}
          </AppText>
          <ItemList items={actions.items.filter(item => item.stageId === id)} />
        </Fragment>
      ))}
      {otherSections.map(({ kind, items }) => (
        <Fragment key={kind}>
          <AppText
            role="heading"
            variant="title"
            color={SECTION_STYLES[kind].tone}
          >
            {SECTION_STYLES[kind].title}
          </AppText>
          <ItemList items={items} />
        </Fragment>
      ))}
    </>
  );
};

const styles = StyleSheet.create({ item: { padding: spacing.md } });
