import type { ReactNode } from 'react';

interface TableProps {
  title: string;
  /** Maps each column's heading to its width in percent. */
  columns: Record<string, number>;
  children: ReactNode;
}

/** The title is part of the header, so that it repeats on every page of the table. */
export const Table = ({ title, columns, children }: TableProps) => (
  <table>
    <colgroup>
      {Object.entries(columns).map(([heading, percent]) => (
        <col key={heading} width={`${percent}%`} />
      ))}
    </colgroup>
    <thead>
      <tr>
        <th className="title" colSpan={Object.keys(columns).length}>
          {title}
        </th>
      </tr>
      <tr>
        {Object.keys(columns).map(heading => (
          <th key={heading}>{heading}</th>
        ))}
      </tr>
    </thead>
    <tbody>{children}</tbody>
  </table>
);

export const Line = ({
  kind,
  children,
}: {
  kind?: 'secondary' | 'caution' | 'dose';
  children: ReactNode;
}) => (children ? <p className={kind}>{children}</p> : null);

const UNVERIFIED_LABEL = 'Not seen in a source';

export const UnverifiedMark = () => (
  <strong className="mark">{UNVERIFIED_LABEL}</strong>
);

export interface Entry {
  isSourceVerified: boolean;
  reviewNote?: string;
}

const ReviewNote = ({ isSourceVerified, reviewNote }: Entry) => {
  if (isSourceVerified) {
    return <Line>{reviewNote}</Line>;
  }
  // A note that opens with the mark's own words continues the mark.
  return reviewNote?.startsWith(UNVERIFIED_LABEL) ? (
    <Line>
      <UnverifiedMark />
      {reviewNote.slice(UNVERIFIED_LABEL.length)}
    </Line>
  ) : (
    <>
      <UnverifiedMark />
      <Line>{reviewNote}</Line>
    </>
  );
};

interface EntryRowProps {
  entry: Entry;
  sourceNumbers?: number[];
  isHeading?: boolean;
  children: ReactNode;
}

/** Appends the Review cell: the entry's mark, note and sources. */
export const EntryRow = ({
  entry,
  sourceNumbers,
  isHeading,
  children,
}: EntryRowProps) => (
  <tr className={isHeading ? 'stage' : undefined}>
    {children}
    <td className={entry.isSourceVerified ? 'review' : 'review unverified'}>
      <ReviewNote {...entry} />
      <Line>{sourceNumbers && `Sources: ${sourceNumbers.join(', ')}`}</Line>
    </td>
  </tr>
);
