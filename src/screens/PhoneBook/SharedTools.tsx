import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectCanEditShared } from '../../shared/redux/phoneBook/selectors';
import { layoutStyles } from '../../styles/layout';

export const SharedTools = () => {
  const navigation = useNavigation();
  const canEditShared = useAppSelector(selectCanEditShared);
  return (
    <View style={layoutStyles.row}>
      <AppButton
        label="Import"
        icon="file-import-outline"
        variant="outlined"
        isDisabled={!canEditShared}
        onPress={() => navigation.navigate('Import')}
        style={layoutStyles.fill}
      />
      <AppButton
        label="History"
        icon="history"
        variant="outlined"
        isDisabled={!canEditShared}
        onPress={() => navigation.navigate('History')}
        style={layoutStyles.fill}
      />
    </View>
  );
};
