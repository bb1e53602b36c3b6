import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Caution } from '../../components/common/Caution';
import { Notice } from '../../components/common/Notice';
import { SECTION_STYLES } from '../../components/common/sectionStyles';
import type { Checklist, Item } from '../../content/schema';
import { describeMedication } from '../../shared/episode/doses';
import { spacing } from '../../styles/spacing';

const listLines = (item: Item): (string | undefined)[] => {
  if ('medication' in item) {
    const { interval, maximumDoseText } = item.medication;
    return [describeMedication(item), item.text, interval, maximumDoseText];
  }
  if ('labOptions' in item) {
    const prompts = Object.entries(item.criticalLabPrompts ?? {});
    return [
      item.text,
      ...prompts.map(([value, prompt]) => `${value}: ${prompt}`),
    ];
  }
  return [item.text, item.detail];
};

const getCaution = (item: Item): string | undefined => {
  if ('medication' in item) {
    return item.medication.caution;
  }
  return 'caution' in item ? item.caution : undefined;
};

const ItemList = ({ items }: { items: Item[] }) => (
  <Card>
    {items.map(item => {
      const [title, ...details] = listLines(item).filter(Boolean);
      const caution = getCaution(item);
      return (
        <View key={item.id} style={styles.item}>
          <AppText variant="row">{title}</AppText>
          {details.map(line => (
            <AppText key={line} variant="secondary" color="textSecondary">
              {line}
            </AppText>
          ))}
          {caution !== undefined && <Caution text={caution} />}
        </View>
      );
    })}
  </Card>
);

export const ReadOnlyChecklist = ({ checklist }: { checklist: Checklist }) => {
  const [actions, ...otherSections] = checklist.sections;
  return (
    <>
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

const styles = StyleSheet.create({ item: { gap: 2, padding: spacing.md } });
