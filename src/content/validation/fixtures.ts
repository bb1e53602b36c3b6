import type { Content } from '../allContent';
import type { Checklist } from '../schema';
import type { Rule } from './violations';

const verified = { isSourceVerified: true };

const createChecklist = (id: string, icon: string, relatedId: string) =>
  ({
    id,
    title: 'Example Emergency',
    category: 'common',
    summary: 'An example for tests',
    keywords: ['example'],
    icon,
    recognition: [{ text: 'First sign', ...verified }],
    defaultPhoneCategories: ['code_team'],
    patientType: 'maternal',
    relatedChecklistIds: [relatedId],
    tracksBloodLoss: false,
    careBundleIds: ['bundle'],
    stages: [
      { id: `${id}-early`, title: 'Early', ...verified },
      { id: `${id}-late`, title: 'Late', ...verified },
    ],
    timers: [
      {
        id: `${id}-timer`,
        label: 'Drug',
        durationSeconds: 90,
        startItemIds: [`${id}-call`],
        cancelItemIds: [`${id}-give`],
        answerItemIds: [`${id}-give`],
        ...verified,
      },
    ],
    sections: [
      {
        id: `${id}-actions`,
        kind: 'action',
        items: [
          {
            id: `${id}-call`,
            text: 'Call for help',
            stageId: `${id}-early`,
            careBundleElementIds: ['bedside-element'],
            ...verified,
          },
          {
            id: `${id}-give`,
            text: 'Give the drug',
            stageId: `${id}-late`,
            medicationItemIds: [`${id}-drug`],
            ...verified,
          },
        ],
      },
      {
        id: `${id}-considerations`,
        kind: 'consider',
        items: [{ id: `${id}-cause`, text: 'Another cause', ...verified }],
      },
      {
        id: `${id}-labs`,
        kind: 'lab',
        items: [
          {
            id: `${id}-lab`,
            text: 'Level',
            labOptions: ['Below 2 mg/dL', '2 mg/dL or more', 'Pending'],
            criticalLabPrompts: { 'Below 2 mg/dL': 'Replace it' },
            ...verified,
          },
        ],
      },
      {
        id: `${id}-medications`,
        kind: 'medication',
        items: [
          {
            id: `${id}-drug`,
            text: 'First purpose',
            medication: {
              drug: 'Examplamine',
              dose: '1 g',
              route: 'IV',
              interval: 'Every 30 minutes',
              drugId: 'examplamine',
              doseGroupId: 'group',
            },
            referenceIds: [`${id}-source`],
            ...verified,
          },
        ],
      },
    ],
    references: [{ id: `${id}-source`, citation: 'A source', access: 'full' }],
  }) satisfies Checklist;

const createContent = (checklist: Checklist): Content => ({
  checklists: [createChecklist('alpha', 'water', 'beta'), checklist],
  careBundles: [
    {
      id: 'bundle',
      title: 'Example bundle',
      elements: [
        { id: 'bedside-element', text: 'Call', level: 'bedside', ...verified },
        { id: 'unit-element', text: 'Run drills', level: 'unit', ...verified },
      ],
    },
  ],
  doseGroups: [
    { id: 'group', minimumIntervalSeconds: 1800, maximumDoseCount: 2 },
  ],
});

/** Returns fictional, valid content, with shortcuts to the entries of checklist "beta". */
export const createFixture = () => {
  const checklist = createChecklist('beta', 'fire', 'alpha');
  const [actions, , labs, medications] = checklist.sections;
  return {
    content: createContent(checklist),
    checklist,
    timer: checklist.timers[0],
    action: actions.items[0],
    linkedAction: actions.items[1],
    lab: labs.items[0],
    row: medications.items[0],
  };
};

/** Applies `mutate` to a fresh fixture and returns what `rule` reports. */
export const runRule = (
  rule: Rule,
  mutate: (fixture: ReturnType<typeof createFixture>) => void,
): string[] => {
  const fixture = createFixture();
  mutate(fixture);
  return rule(fixture.content);
};
