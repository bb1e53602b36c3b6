import { View } from 'react-native';
import { rowStyles } from '../../../components/checklist/rowStyles';
import { TimeChip } from '../../../components/checklist/TimeChip';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CheckboxMark } from '../../../components/common/CheckboxMark';
import { getChecklistIcon } from '../../../components/common/checklistIcon';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { getChecklist } from '../../../content';
import { describeDoseCount } from '../../../shared/episode/doses';
import { keepUnitsAttached } from '../../../shared/utils/text';
import { layoutStyles } from '../../../styles/layout';
import { ControlRow, Panel, SampleControl } from './parts';
import {
  getSampleItem,
  getSampleTime,
  SAMPLE_CHECKLIST_ID,
} from './sampleContent';

const CheckLine = ({ text, time }: { text: string; time?: number }) => (
  <View style={rowStyles.line}>
    <CheckboxMark isChecked={time !== undefined} />
    <AppText variant="row" style={layoutStyles.fill}>
      {text}
    </AppText>
    <TimeChip time={time} />
  </View>
);

export const SearchIllustration = () => {
  const checklist = getChecklist(SAMPLE_CHECKLIST_ID);
  return (
    <>
      <Panel>
        <SampleControl
          label="pph"
          icon="magnify"
          appearance="field"
          variant="body"
        />
      </Panel>
      <Card>
        <ListRow
          icon={getChecklistIcon(checklist)}
          title={checklist.title}
          subtitle={checklist.summary}
        />
      </Card>
    </>
  );
};

export const CheckIllustration = () => (
  <>
    <Panel>
      <CheckLine
        text={getSampleItem('pph-call-team').text}
        time={getSampleTime(12)}
      />
      <CheckLine text={getSampleItem('pph-massage-fundus').text} />
    </Panel>
    <SampleControl
      label={`Unchecked: ${getSampleItem('pph-massage-fundus').text}`}
      appearance="dark"
      variant="secondary"
    >
      <AppText variant="button" color="timerAccent" isInBar>
        Undo
      </AppText>
    </SampleControl>
  </>
);

export const ClockIllustration = () => (
  <Panel>
    <View style={layoutStyles.row}>
      <AppText variant="button" isInBar style={layoutStyles.fill}>
        {getChecklist(SAMPLE_CHECKLIST_ID).title}
      </AppText>
      <AppText variant="label" color="textSecondary" isInBar>
        Reset
      </AppText>
    </View>
    <ControlRow>
      <SampleControl
        label="08:02"
        icon="timer-outline"
        appearance="dark"
        variant="headline"
      />
      <SampleControl
        label="Timeline"
        icon="timeline-clock-outline"
        appearance="tonal"
        isStacked
      />
      <SampleControl label="End" icon="stop" appearance="tonal" isStacked />
    </ControlRow>
  </Panel>
);

export const LabIllustration = () => {
  const item = getSampleItem('pph-lab-fibrinogen');
  const [criticalResult] =
    'labOptions' in item ? Object.entries(item.criticalLabPrompts ?? {}) : [];
  if (!criticalResult) {
    throw new Error(`item '${item.id}' has no criticalLabPrompts`);
  }
  const [labValue, prompt] = criticalResult;
  return (
    <Panel>
      <CheckLine text={item.text} time={getSampleTime(31)} />
      <SampleControl label={labValue} appearance="criticalField">
        <Icon name="menu-down" color="critical" />
      </SampleControl>
      <Notice tone="critical" message={`Critical: ${prompt}`} />
    </Panel>
  );
};

export const DoseIllustration = () => {
  const item = getSampleItem('pph-med-carboprost');
  if (!('medication' in item)) {
    throw new Error(`item '${item.id}' is not a medication`);
  }
  const { drug, dose, route, interval, maximumDoseText, caution } =
    item.medication;
  return (
    <Panel>
      <View>
        <CheckLine text={drug} time={getSampleTime(19)} />
        <AppText variant="dose" color="medication">
          {keepUnitsAttached(dose)}{' '}
          <AppText variant="rowTitle">{route}</AppText>
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {keepUnitsAttached(
            [interval, maximumDoseText].filter(Boolean).join('\n'),
          )}
        </AppText>
      </View>
      {caution !== undefined && <Notice message={caution} />}
      <View style={layoutStyles.row}>
        <AppText variant="button" style={layoutStyles.fill}>
          {describeDoseCount(item, 1)}
        </AppText>
        <View>
          <SampleControl label="Given again" />
        </View>
      </View>
    </Panel>
  );
};

export const TimerIllustration = () => (
  <Panel>
    <ControlRow>
      <SampleControl
        caption="Rhythm check due"
        label="00:12 late"
        icon="bell-ring"
        appearance="due"
      />
      <SampleControl
        caption="Start delivery"
        label="01:48 left"
        icon="timer-sand"
        appearance="warning"
      />
    </ControlRow>
  </Panel>
);

export const BloodLossIllustration = () => (
  <>
    <Panel>
      <View style={layoutStyles.row}>
        <Icon name="water" color="critical" size={30} />
        <View style={layoutStyles.fill}>
          <AppText variant="secondary" color="textSecondary">
            Blood loss so far
          </AppText>
          <AppText variant="headline">1,250 mL</AppText>
        </View>
        <View>
          <SampleControl label="Add" icon="plus" />
        </View>
      </View>
    </Panel>
    <ControlRow>
      {['+100 mL', '+250 mL', '+500 mL'].map(label => (
        <SampleControl key={label} label={label} />
      ))}
    </ControlRow>
  </>
);

export const ReferenceIllustration = () => (
  <Card>
    {getChecklist(SAMPLE_CHECKLIST_ID)
      .references.slice(0, 2)
      .map(({ id, citation }, index) => (
        <View key={id} style={rowStyles.target}>
          <View style={rowStyles.line}>
            <AppText variant="label" color="primary">
              {index + 1}.
            </AppText>
            <AppText variant="secondary" style={layoutStyles.fill}>
              {citation}
            </AppText>
            <Icon name="content-copy" />
          </View>
        </View>
      ))}
  </Card>
);
