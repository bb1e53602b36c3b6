import { Fragment, type ReactNode } from 'react';
import { getSectionItems } from '../../src/content';
import type { Checklist, DoseGroup, Item } from '../../src/content/schema';
import { formatDoseLimits } from './format';
import { getItemLabel, getSourceNumbers } from './itemLabels';
import { EntryRow, Line, Table } from './Table';

interface Props {
  checklist: Checklist;
}

const ItemRow = ({
  checklist,
  item,
  children,
}: Props & { item: Item; children: ReactNode }) => (
  <EntryRow entry={item} sourceNumbers={getSourceNumbers(checklist, item)}>
    <td className="label">{getItemLabel(checklist, item.id)}</td>
    {children}
  </EntryRow>
);

export const ActionTable = ({ checklist }: Props) => (
  <Table title="Action items" columns={{ 'No.': 6, Action: 64, Review: 30 }}>
    {checklist.stages.map(stage => (
      <Fragment key={stage.id}>
        <EntryRow entry={stage} isHeading>
          <td colSpan={2}>
            <strong>{stage.title}</strong>
            <Line>{stage.criteria}</Line>
          </td>
        </EntryRow>
        {getSectionItems(checklist)
          .action.filter(item => item.stageId === stage.id)
          .map(item => (
            <ItemRow key={item.id} checklist={checklist} item={item}>
              <td>
                <Line>{item.text}</Line>
                <Line kind="secondary">{item.detail}</Line>
                <Line kind="caution">{item.caution}</Line>
                <Line kind="secondary">
                  {item.isRepeatable && 'Can be checked repeatedly.'}
                </Line>
                <Line kind="secondary">
                  {item.medicationItemIds &&
                    `Checked by a dose of ${item.medicationItemIds
                      .map(id => getItemLabel(checklist, id))
                      .join(' or ')}.`}
                </Line>
              </td>
            </ItemRow>
          ))}
      </Fragment>
    ))}
  </Table>
);

export const ConsiderTable = ({ checklist }: Props) => (
  <Table title="Consider" columns={{ 'No.': 6, Item: 64, Review: 30 }}>
    {getSectionItems(checklist).consider.map(item => (
      <ItemRow key={item.id} checklist={checklist} item={item}>
        <td>
          <Line>{item.text}</Line>
          <Line kind="secondary">{item.detail}</Line>
        </td>
      </ItemRow>
    ))}
  </Table>
);

export const LabTable = ({ checklist }: Props) => (
  <Table
    title="Labs"
    columns={{ 'No.': 6, Test: 17, 'Values and prompts': 47, Review: 30 }}
  >
    {getSectionItems(checklist).lab.map(item => (
      <ItemRow key={item.id} checklist={checklist} item={item}>
        <td>{item.text}</td>
        <td>
          {item.labOptions.map(option => (
            <Line key={option}>
              {option}
              {item.criticalLabPrompts?.[option] && (
                <span className="critical">
                  {`Critical: ${item.criticalLabPrompts[option]}`}
                </span>
              )}
            </Line>
          ))}
        </td>
      </ItemRow>
    ))}
  </Table>
);

export const MedicationTable = ({
  checklist,
  doseGroups,
}: Props & { doseGroups: DoseGroup[] }) => (
  <Table
    title="Medications"
    columns={{ 'No.': 6, 'Drug and purpose': 22, Dose: 42, Review: 30 }}
  >
    {getSectionItems(checklist).medication.map(item => {
      const { medication } = item;
      const group = doseGroups.find(({ id }) => id === medication.doseGroupId);
      return (
        <ItemRow key={item.id} checklist={checklist} item={item}>
          <td>
            <strong>{medication.drug}</strong>
            <Line>{item.text}</Line>
          </td>
          <td>
            <Line kind="dose">{`${medication.dose}, ${medication.route}`}</Line>
            <Line>{medication.interval}</Line>
            <Line>{medication.maximumDoseText}</Line>
            <Line kind="caution">{medication.caution}</Line>
            <Line kind="secondary">
              {group &&
                `The app warns ${formatDoseLimits(group)} (group: ${group.id}).`}
            </Line>
          </td>
        </ItemRow>
      );
    })}
  </Table>
);
