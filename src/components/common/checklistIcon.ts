import type { Checklist } from '../../content/schema';
import type { IconName } from './Icon';

/** The content tests check every `icon` against the glyph map. */
export const getChecklistIcon = (checklist: Checklist): IconName =>
  checklist.icon as IconName;
