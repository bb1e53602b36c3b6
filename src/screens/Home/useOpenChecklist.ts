import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { prepareToOpenChecklist } from '../../shared/redux/episodes/patientThunks';
import { useAppDispatch } from '../../shared/redux/hooks';

export const useOpenChecklist = (): ((checklistId: string) => void) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return checklistId => {
    Keyboard.dismiss();
    const continuation = dispatch(prepareToOpenChecklist());
    navigation.navigate('Checklist', { checklistId, continuation });
  };
};
