import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { BrandMark } from '../../../components/common/BrandMark';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { layoutStyles } from '../../../styles/layout';
import { Panel, SampleControl } from './parts';

export const SettingsIllustration = () => (
  <Card>
    <ListRow icon="logout" title="Sign out" />
    <ListRow
      icon="trash-can-outline"
      tone="critical"
      title="Clear personal data"
      subtitle="Personal numbers and all events"
    />
  </Card>
);

export const DisclaimerIllustration = () => (
  <Panel>
    <View style={layoutStyles.row}>
      <BrandMark size={34} />
      <AppText variant="title">OB Steady</AppText>
    </View>
    <SampleControl
      label="I am a licensed healthcare provider and understand"
      appearance="filled"
    />
  </Panel>
);
