import type { Content } from '../allContent';
import type { Checklist } from '../schema';

/** Returns one message per violation, as "<file>: <entry id>: <problem>". */
export type Rule = (content: Content) => string[];

export const DOSE_GROUPS_PATH = 'doseGroups.json';

export const getChecklistPath = ({ id }: { id: string }): string =>
  `checklists/${id}.json`;

export const getCareBundlePath = ({ id }: { id: string }): string =>
  `careBundles/${id}.json`;

/** Applies findViolations to each checklist and prefixes its messages with the file. */
export const createChecklistRule =
  (
    findViolations: (checklist: Checklist, content: Content) => string[],
  ): Rule =>
  content =>
    content.checklists.flatMap(checklist =>
      findViolations(checklist, content).map(
        message => `${getChecklistPath(checklist)}: ${message}`,
      ),
    );

export const reportViolationIf = (
  isViolated: boolean,
  message: string,
): string[] => (isViolated ? [message] : []);

export const listIds = (entries: { id: string }[]): string[] =>
  entries.map(entry => entry.id);

/** Every unordered pair of entries, once. */
export const listPairs = <Entry>(entries: Entry[]): [Entry, Entry][] =>
  entries.flatMap((first, index) =>
    entries.slice(index + 1).map((second): [Entry, Entry] => [first, second]),
  );
