import postpartumHemorrhage from './checklists/postpartum-hemorrhage.json';
import type { Checklist } from './schema';

const checklistFiles: Pick<Checklist, 'id'>[] = [
  postpartumHemorrhage,
];

/**
 * In display order. TypeScript widens JSON's literals and tuples, hence the
 * assertion; content.test.ts validates every file, so that launch does not.
 */
export const checklists = checklistFiles as Checklist[];
