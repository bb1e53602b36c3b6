import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { prepareToOpenChecklist } from '../../shared/redux/episodes/patientThunks';
import { useAppDispatch } from '../../shared/redux/hooks';

export const useOpenChecklist = (): ((checklistId: string) => void) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return checklistId => {
    Keyboard.dismiss();
    const continuedEpisodeId = dispatch(prepareToOpenChecklist());
    navigation.navigate('Checklist', { checklistId, continuedEpisodeId });
  };
};
