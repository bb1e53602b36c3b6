import {
  BloodLossIllustration,
  CheckIllustration,
  ClockIllustration,
  DoseIllustration,
  LabIllustration,
  ReferenceIllustration,
  SearchIllustration,
  TimerIllustration,
} from './illustrations/checklist';
import {
  EscalationIllustration,
  EventsIllustration,
  PatientIllustration,
  TimelineIllustration,
} from './illustrations/event';
import type { Topic } from './types';

export const CHECKLIST_TOPICS: Topic[] = [
  {
    title: 'Find a checklist',
    icon: 'magnify',
    Illustration: SearchIllustration,
    steps: [
      'On the home screen, tap a checklist under [Common] or [Rare]. Cardiac arrest is pinned above them.',
      'Or search by name, symptom, drug or abbreviation.',
      'In the checklist, jump to [Action Items], [Consider], [Labs] or [Medications].',
    ],
    note: 'Every checklist works with no signal.',
  },
  {
    title: 'Check off and undo',
    icon: 'checkbox-marked-outline',
    Illustration: CheckIllustration,
    steps: [
      'When an action is done, tap anywhere on its row. The time is saved with it.',
      'Wrong action? Tap it again to uncheck it. [Undo] brings the check back with its original time.',
      'For a step that repeats, such as a shock, tap [Done again]. The arrow beside it takes the last one back.',
    ],
  },
  {
    title: 'Clock, End and Reset',
    icon: 'timer-outline',
    Illustration: ClockIllustration,
    steps: [
      'Tap [Start], or just check the first item. The screen stays on while the clock runs.',
      'Tap [End] to stop the clock and timers and keep the record. [Resume] counts on from the original start.',
      'To erase this checklist’s checks, doses, labs and blood loss, tap [Reset], then [Reset checklist]. This cannot be undone.',
    ],
    note: 'Closing the app loses nothing, and the clock keeps counting.',
  },
  {
    title: 'Lab values',
    icon: 'flask-outline',
    tone: 'lab',
    Illustration: LabIllustration,
    steps: [
      'Under [Labs], check a test when it is sent.',
      'When it is back, tap [Select] and pick the result. A critical one turns red and shows what to do.',
      'Pick again for a new result; earlier ones stay in the timeline. [Remove last value] takes back a mistake.',
    ],
  },
  {
    title: 'Doses and repeats',
    icon: 'pill',
    tone: 'medication',
    Illustration: DoseIllustration,
    steps: [
      'Tap a drug when it is given: under [Medications], or from an action marked [Doses].',
      'Tap [Given again] for each repeat. The count includes this patient’s doses from other checklists.',
      'Recorded by mistake? Tap [Remove last dose].',
    ],
    note: 'A dose that is early or over its limit gets a warning and is still recorded. The app never calculates a dose.',
  },
  {
    title: 'Timers',
    icon: 'timer-sand',
    tone: 'warning',
    Illustration: TimerIllustration,
    steps: [
      'Timers start by themselves, from the clock or from a step you check. They count down below the list.',
      'When one is due, it turns red and the phone vibrates once.',
      'Tap the timer and record the step. That clears it or starts the next countdown.',
    ],
    note: 'Keep the app on screen. Timers do not alert you from a locked phone, another app or the dialer.',
  },
  {
    title: 'Blood loss',
    icon: 'water',
    tone: 'critical',
    Illustration: BloodLossIllustration,
    steps: [
      'At the top of a hemorrhage checklist, tap [Add].',
      'Tap a quick amount, or type one and add it. Enter only the new loss: the app keeps the total across checklists.',
      'To correct an amount, tap [Add] and use the trash can under [Entered so far].',
    ],
  },
  {
    title: 'References',
    icon: 'book-open-variant-outline',
    Illustration: ReferenceIllustration,
    steps: [
      'Scroll to the end of a checklist and tap [References] for its care bundle and sources.',
      'Tap the copy icon beside a citation to paste it elsewhere.',
    ],
  },
];

export const EVENT_TOPICS: Topic[] = [
  {
    title: 'Escalate',
    icon: 'heart-pulse',
    tone: 'critical',
    Illustration: EscalationIllustration,
    steps: [
      'If the mother arrests, tap [Arrest] at the top. That checklist opens with its clock running.',
      'For another emergency, tap one of the [Related checklists] below the action items.',
      'The first checklist keeps running. Tap its dark tile below the list to switch back.',
    ],
    note: 'Doses and blood loss carry over. A newborn’s doses never mix with the mother’s.',
  },
  {
    title: 'Same or new patient',
    icon: 'account-question',
    tone: 'warning',
    Illustration: PatientIllustration,
    steps: [
      'After 30 minutes with nothing recorded, or once every checklist has ended, the app asks who you are treating.',
      'Tap [Same patient: continue] or [New patient: start clean]. If a check brought up the question, tap it again.',
      'A second patient before then? Open her checklist from the home screen and tap [Different patient].',
    ],
    note: 'The app follows one patient at a time. The one before moves to Events, and her timers no longer alert you.',
  },
  {
    title: 'Timeline',
    icon: 'timeline-clock-outline',
    Illustration: TimelineIllustration,
    steps: [
      'Once a checklist has started, tap [Timeline] to see every check, dose, lab, blood loss and call in order.',
      'Recorded late? Tap the line, move it earlier and tap [Save time].',
      'Tap [Copy timeline] to paste it as text for charting or the debrief.',
    ],
    note: 'A listed call was dialed; the app cannot tell whether it connected.',
  },
  {
    title: 'Earlier events',
    icon: 'history',
    Illustration: EventsIllustration,
    steps: [
      'An event is everything recorded for one patient. After one has ended or been replaced, tap [Events] on the home screen.',
      'Tap an event to read or copy its timeline.',
      'Started a new patient by mistake? Open the earlier event and tap [Resume this event].',
    ],
    note: 'Each checklist is erased 24 hours after its last change, so chart before then.',
  },
];
