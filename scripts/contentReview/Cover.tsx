import type { Content } from '../../src/content/allContent';
import { formatCount } from '../../src/shared/utils/text';
import { hashContent } from '../contentVersion';
import { ACCESS_LABELS } from './format';
import { countUnverified, groupEntriesByKind } from './statistics';
import { Table, UnverifiedMark } from './Table';

interface Props {
  content: Content;
  versionLabel: string;
}

export const Cover = ({ content, versionLabel }: Props) => {
  const references = content.checklists.flatMap(entry => entry.references);
  const accessCounts = Object.entries(ACCESS_LABELS).map(
    ([access, label]) =>
      `${references.filter(entry => entry.access === access).length} ${label.toLowerCase()}`,
  );
  return (
    <section className="cover">
      <header>
        <p>OB Steady</p>
        <h1>Clinical content review</h1>
        <p>{`${formatCount(content.checklists.length, 'obstetric emergency checklist')}, ${versionLabel}`}</p>
      </header>
      <p className="notice">
        This content was compiled by a language model from public sources. No
        clinician has reviewed it, and no organization named here endorses it.
        Approve each checklist against your own protocols before it is used.
      </p>
      <h3>How to review</h3>
      <ol>
        <li>
          Start with the entries marked <UnverifiedMark />. At least one fact in
          each was recalled and not found in an opened source. Unless a note
          names the fact, treat the whole entry as unconfirmed.
        </li>
        <li>
          Compare every dose with your formulary. Rows in one dose group share
          their warnings, across all checklists.
        </li>
        <li>Check the timers and the prompts for critical lab values.</li>
        <li>
          Check that each bundle element is met by the items listed beside it: A
          is an action, C a consideration, L a lab and M a medication.
        </li>
        <li>Mark any changes, and sign at the end of each checklist.</li>
      </ol>
      <Table
        title="What this document holds"
        columns={{ Kind: 50, Entries: 20, 'Not seen in a source': 30 }}
      >
        {Object.entries(groupEntriesByKind(content)).map(([kind, entries]) => (
          <tr key={kind}>
            <td>{kind}</td>
            <td>{entries.length.toLocaleString('en-US')}</td>
            <td>{countUnverified(entries)}</td>
          </tr>
        ))}
      </Table>
      <p>{`${formatCount(references.length, 'citation')}: ${accessCounts.join(', ')}.`}</p>
      <p className="secondary">{`Content hash: ${hashContent(content)}`}</p>
    </section>
  );
};
