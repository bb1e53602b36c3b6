import type { Checklist } from '../../content/schema';

export const QuickCallBar = (_: {
  checklist: Checklist;
  isInSideRail: boolean;
}) => null;
