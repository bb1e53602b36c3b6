import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { getChecklistIcon } from '../../../components/common/checklistIcon';
import { ListRow } from '../../../components/common/ListRow';
import { TimelineRow } from '../../../components/episode/TimelineRow';
import { getChecklist } from '../../../content';
import { ControlRow, Panel, SampleControl } from './parts';
import { getSampleTime, SAMPLE_CHECKLIST_ID } from './sampleContent';

export const EscalationIllustration = () => {
  const related = getChecklist('massive-transfusion');
  return (
    <Panel>
      <ControlRow>
        <SampleControl
          label={related.title}
          icon={getChecklistIcon(related)}
          appearance="tonal"
        />
        <SampleControl
          label="Arrest"
          icon="heart-pulse"
          appearance="critical"
          isStacked
        />
      </ControlRow>
      <SampleControl
        caption={getChecklist(SAMPLE_CHECKLIST_ID).title}
        label="10:15"
        icon="timer-outline"
        appearance="dark"
      />
    </Panel>
  );
};

export const PatientIllustration = () => (
  <Panel>
    <AppText variant="rowTitle" isCentered>
      Is this the same patient?
    </AppText>
    <SampleControl label="Same patient: continue" />
    <SampleControl label="New patient: start clean" />
  </Panel>
);

export const EventsIllustration = () => (
  <>
    <Card>
      <ListRow
        icon="timeline-clock-outline"
        title="Started today 03:12"
        subtitle={getChecklist(SAMPLE_CHECKLIST_ID).title}
      />
    </Card>
    <SampleControl label="Resume this event" appearance="warning" />
  </>
);

export const TimelineIllustration = () => (
  <>
    <Card>
      <TimelineRow
        entry={{
          kind: 'start',
          title: 'Started',
          time: getSampleTime(12, 6),
          checklistId: SAMPLE_CHECKLIST_ID,
        }}
      />
      <TimelineRow
        entry={{
          kind: 'bloodLoss',
          title: 'Blood loss 500 mL',
          time: getSampleTime(14, 37),
          checklistId: SAMPLE_CHECKLIST_ID,
        }}
      />
    </Card>
    <SampleControl
      label="Copy timeline"
      icon="content-copy"
      appearance="filled"
    />
  </>
);
