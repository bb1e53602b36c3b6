import { CHECKLIST_STATES } from './checklistStates';
import { EVENT_STATES } from './eventStates';
import { FORM_STATES } from './formStates';
import { GENERAL_STATES } from './generalStates';
import { PHONE_BOOK_STATES } from './phoneBookStates';
import type { ScreenStates } from './screenState';
import { SHARED_TOOL_STATES } from './sharedToolStates';

/** Every screen, sheet and dialog. The accessibility tests and the screenshots visit each one. */
export const SCREEN_STATES: ScreenStates = {
  ...GENERAL_STATES,
  ...CHECKLIST_STATES,
  ...EVENT_STATES,
  ...PHONE_BOOK_STATES,
  ...FORM_STATES,
  ...SHARED_TOOL_STATES,
};
