import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { getChecklistIcon } from '../../components/common/checklistIcon';
import { GroupLabel } from '../../components/common/GroupLabel';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { CONTENT_VERSION, getChecklist } from '../../content';
import { getCareBundle } from '../../content/careBundles';
import type { Reference } from '../../content/schema';
import type { ScreenProps } from '../../routes/routes';
import { useCopyText } from '../../shared/hooks/useCopyText';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

const ELEMENT_GROUPS = [
  { level: 'unit', title: 'In the bundle, for the unit to prepare' },
  { level: 'routine', title: 'In the bundle, as routine care' },
] as const;

export const ReferencesScreen = ({ route }: ScreenProps<'References'>) => {
  const checklist = getChecklist(route.params.checklistId);
  const careBundles = checklist.careBundleIds.map(getCareBundle);
  const elements = careBundles.flatMap(careBundle => careBundle.elements);
  return (
    <Screen header={<ScreenHeader title="References" />}>
      <ScrollContent>
        <Card>
          <ListRow
            icon={getChecklistIcon(checklist)}
            title={checklist.title}
            subtitle={`Content version ${CONTENT_VERSION}`}
          />
          <View style={styles.block}>
            <AppText variant="label" color="textSecondary">
              Based on
            </AppText>
            {careBundles.map(({ id, title }) => (
              <AppText key={id} style={styles.bundleTitle}>
                {title}
              </AppText>
            ))}
          </View>
        </Card>
        <Notice message="Compiled by an AI model and not yet reviewed by a clinician. None of these organizations has endorsed it." />
        <GroupLabel>Citations</GroupLabel>
        <Card>
          {checklist.references.map((reference, index) => (
            <CitationRow
              key={reference.id}
              reference={reference}
              number={index + 1}
            />
          ))}
        </Card>
        {ELEMENT_GROUPS.map(({ level, title }) => (
          <ElementList
            key={level}
            title={title}
            texts={elements
              .filter(element => element.level === level)
              .map(element => element.text)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
};

const CitationRow = ({
  reference,
  number,
}: {
  reference: Reference;
  number: number;
}) => {
  const copyText = useCopyText();
  return (
    <View style={styles.citation}>
      <AppText variant="label" color="primary" style={styles.number}>
        {number}.
      </AppText>
      <AppText
        variant="secondary"
        style={[layoutStyles.fill, styles.citationText]}
      >
        {reference.citation}
      </AppText>
      <IconButton
        icon="content-copy"
        color="primary"
        accessibilityLabel={`Copy citation ${number}`}
        onPress={() => copyText(reference.citation, 'Citation copied')}
      />
    </View>
  );
};

const ElementList = ({ title, texts }: { title: string; texts: string[] }) =>
  texts.length > 0 && (
    <>
      <GroupLabel>{title}</GroupLabel>
      <Card>
        {texts.map(text => (
          <AppText key={text} variant="secondary" style={styles.block}>
            {text}
          </AppText>
        ))}
      </Card>
    </>
  );

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  bundleTitle: { paddingVertical: spacing.xs },
  citation: { flexDirection: 'row', paddingLeft: spacing.md },
  number: { minWidth: 26, paddingTop: spacing.md },
  citationText: { paddingVertical: spacing.md },
});
