import { listItems } from '../../src/content';
import { listCareBundles, type Content } from '../../src/content/allContent';
import type { CareBundle, Checklist } from '../../src/content/schema';
import { ACCESS_LABELS, formatExactDuration } from './format';
import { getItemLabel } from './itemLabels';
import {
  ActionTable,
  ConsiderTable,
  LabTable,
  MedicationTable,
} from './ItemTables';
import { countUnverified, listEntries } from './statistics';
import { EntryRow, Line, Table } from './Table';

interface Props {
  checklist: Checklist;
}

const SIGN_OFF_FIELDS = ['Reviewer', 'Role', 'Signature', 'Date'];
const DECISIONS = [
  'Approved',
  'Approved with the changes marked',
  'Not approved',
];

const ItemList = ({ checklist, itemIds }: Props & { itemIds: string[] }) =>
  listItems(checklist)
    .filter(item => itemIds.includes(item.id))
    .map(item => (
      <Line key={item.id}>
        <span className="label">{getItemLabel(checklist, item.id)}</span>{' '}
        {'medication' in item
          ? `${item.medication.drug} ${item.medication.dose}`
          : item.text}
      </Line>
    ));

const TimerTable = ({ checklist }: Props) => (
  <Table
    title="Timers"
    columns={{
      Timer: 18,
      'Starts at the latest of': 26,
      'Canceled by': 26,
      Review: 30,
    }}
  >
    {checklist.timers.map(timer => (
      <EntryRow key={timer.id} entry={timer}>
        <td>
          <Line>{timer.label}</Line>
          <Line kind="dose">{formatExactDuration(timer.durationSeconds)}</Line>
        </td>
        <td>
          {timer.startItemIds.length === 0 && 'The start of the checklist'}
          <ItemList checklist={checklist} itemIds={timer.startItemIds} />
        </td>
        <td>
          <ItemList checklist={checklist} itemIds={timer.cancelItemIds} />
        </td>
      </EntryRow>
    ))}
  </Table>
);

const BundleTable = ({ checklist, bundle }: Props & { bundle: CareBundle }) => (
  <Table
    title={`Bundle: ${bundle.title}`}
    columns={{ Element: 51, Level: 9, 'In the app': 19, Review: 21 }}
  >
    {bundle.elements.map(element => (
      <EntryRow key={element.id} entry={element}>
        <td>{element.text}</td>
        <td className="level">{element.level}</td>
        <td className="secondary">
          {listItems(checklist)
            .filter(item => item.careBundleElementIds?.includes(element.id))
            .map(item => getItemLabel(checklist, item.id))
            .join(', ') || 'References'}
        </td>
      </EntryRow>
    ))}
  </Table>
);

const SourceTable = ({ checklist }: Props) => (
  <Table title="Sources" columns={{ 'No.': 6, Citation: 81, Access: 13 }}>
    {checklist.references.map(({ id, citation, access }, index) => (
      <tr key={id}>
        <td className="label">{index + 1}</td>
        <td className="secondary">{citation}</td>
        <td className={access === 'none' ? 'review unverified' : 'review'}>
          {ACCESS_LABELS[access]}
        </td>
      </tr>
    ))}
  </Table>
);

const SignOff = ({ subject }: { subject: string }) => (
  <div className="sign-off">
    <strong>{`Sign-off: ${subject}`}</strong>
    <p>
      {DECISIONS.map(decision => (
        <span key={decision} className="decision">
          {decision}
        </span>
      ))}
    </p>
    <p className="fields">
      {SIGN_OFF_FIELDS.map(field => (
        <span key={field}>{field}</span>
      ))}
    </p>
  </div>
);

interface ChapterProps extends Props {
  content: Content;
  title: string;
  versionLabel: string;
}

export const Chapter = ({
  checklist,
  content,
  title,
  versionLabel,
}: ChapterProps) => {
  const entries = listEntries(checklist, content);
  const relatedTitles = checklist.relatedChecklistIds.map(
    relatedId => content.checklists.find(({ id }) => id === relatedId)?.title,
  );
  return (
    <section id={checklist.id}>
      <h2>{title}</h2>
      <p className="summary">{checklist.summary}</p>
      <Line kind="secondary">{`Links to: ${relatedTitles.join(', ')}.`}</Line>
      <Line kind="caution">
        {`Marked as not seen in a source: ${countUnverified(entries)} of ${entries.length} entries.`}
      </Line>
      <Table title="Recognition" columns={{ Criterion: 70, Review: 30 }}>
        {checklist.recognition.map(criterion => (
          <EntryRow key={criterion.text} entry={criterion}>
            <td>{criterion.text}</td>
          </EntryRow>
        ))}
      </Table>
      <ActionTable checklist={checklist} />
      <ConsiderTable checklist={checklist} />
      <LabTable checklist={checklist} />
      <MedicationTable checklist={checklist} doseGroups={content.doseGroups} />
      {checklist.timers.length > 0 && <TimerTable checklist={checklist} />}
      {listCareBundles(checklist, content).map(bundle => (
        <BundleTable key={bundle.id} checklist={checklist} bundle={bundle} />
      ))}
      <SourceTable checklist={checklist} />
      <SignOff subject={`${checklist.title}, ${versionLabel}`} />
    </section>
  );
};
