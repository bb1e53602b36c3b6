import { View } from 'react-native';
import { GroupLabel } from '../common/GroupLabel';
import { listStyles } from './listStyles';

export const ListHeading = ({ children }: { children: string }) => (
  <View style={listStyles.heading}>
    <GroupLabel>{children}</GroupLabel>
  </View>
);
