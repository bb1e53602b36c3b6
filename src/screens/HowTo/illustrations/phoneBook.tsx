import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CheckboxMark } from '../../../components/common/CheckboxMark';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { CATEGORY_ICONS } from '../../../components/phone/categoryIcons';
import { SharedBadge } from '../../../components/phone/SharedBadge';
import { layoutStyles } from '../../../styles/layout';
import { ControlRow, Panel, SampleControl } from './parts';

const BLOOD_BANK = {
  label: 'Blood Bank',
  number: '555-0100',
  icon: CATEGORY_ICONS.blood_bank,
};
const CODE_TEAM = {
  label: 'OB Code',
  number: '555-0122',
  icon: CATEGORY_ICONS.code_team,
};
const ENTRIES = [BLOOD_BANK, CODE_TEAM];

const EntryLines = ({ label, number }: { label: string; number: string }) => (
  <View style={layoutStyles.fill}>
    <AppText variant="rowTitle">{label}</AppText>
    <AppText variant="secondary" color="textSecondary">
      {number}
    </AppText>
  </View>
);

const SharedEntryRow = ({ label, number, icon }: typeof BLOOD_BANK) => (
  <ListRow
    icon={icon}
    title={label}
    subtitle={number}
    trailing={<SharedBadge />}
  />
);

export const QuickCallIllustration = () => (
  <>
    <Panel>
      <ControlRow>
        {ENTRIES.map(({ label, icon }) => (
          <SampleControl
            key={label}
            label={label}
            icon={icon}
            appearance="tonal"
            isStacked
          />
        ))}
        <SampleControl
          label="All"
          icon="dots-horizontal"
          appearance="plain"
          isStacked
        />
      </ControlRow>
    </Panel>
    <Panel>
      <View>
        <AppText variant="button" isCentered>
          {BLOOD_BANK.label}
        </AppText>
        <AppText variant="headline" isCentered>
          {BLOOD_BANK.number}
        </AppText>
      </View>
      <SampleControl label="Call" icon="phone" appearance="filled" />
    </Panel>
  </>
);

export const AddNumberIllustration = () => (
  <Panel>
    <ControlRow>
      {Object.entries({
        Label: BLOOD_BANK.label,
        Number: BLOOD_BANK.number,
      }).map(([caption, value]) => (
        <SampleControl
          key={caption}
          caption={caption}
          label={value}
          appearance="field"
          variant="body"
        />
      ))}
    </ControlRow>
    <SampleControl label="Save" appearance="filled" />
  </Panel>
);

export const OrderIllustration = () => (
  <Panel>
    {ENTRIES.map(({ label, number }) => (
      <View key={label} style={layoutStyles.row}>
        <Icon name="drag-horizontal-variant" color="textSecondary" />
        <EntryLines label={label} number={number} />
        <Icon name="swap-vertical" />
        <Icon name="trash-can-outline" color="critical" />
      </View>
    ))}
  </Panel>
);

export const InternalCodeIllustration = () => (
  <Panel>
    <AppText variant="rowTitle" isCentered>
      {CODE_TEAM.label}
    </AppText>
    <SampleControl
      label="From a hospital phone"
      icon="deskphone"
      appearance="field"
      variant="secondary"
    >
      <AppText variant="display">55</AppText>
    </SampleControl>
  </Panel>
);

export const SharedLoginIllustration = () => (
  <Card>
    {ENTRIES.map(entry => (
      <SharedEntryRow key={entry.label} {...entry} />
    ))}
  </Card>
);

export const OfflineIllustration = () => (
  <>
    <Notice
      icon="cloud-off-outline"
      message="Offline. Shared numbers are read-only. Last updated today 02:41"
    />
    <Card>
      <SharedEntryRow {...BLOOD_BANK} />
    </Card>
  </>
);

export const ImportIllustration = () => (
  <>
    <Card>
      <ListRow
        icon="file-table-outline"
        title="numbers.xlsx"
        subtitle="1 changed · 38 new"
      />
    </Card>
    <Panel>
      <View style={layoutStyles.row}>
        <CheckboxMark isChecked />
        <EntryLines
          label={CODE_TEAM.label}
          number={`Now: ${CODE_TEAM.number}\nFile: 555-0123`}
        />
      </View>
      <SampleControl label="Add 38 and replace 1" appearance="filled" />
    </Panel>
  </>
);

export const HistoryIllustration = () => (
  <>
    <Card>
      <ListRow
        icon="trash-can-outline"
        tone="critical"
        title={`Deleted ${BLOOD_BANK.label}`}
        subtitle={`${BLOOD_BANK.number} · today 02:41`}
      />
    </Card>
    <SampleControl label="Restore" icon="restore" />
  </>
);
