import { useNavigation } from '@react-navigation/native';
import { escalateToChecklist } from '../../shared/redux/episodes/runThunks';
import { useAppDispatch } from '../../shared/redux/hooks';

/** Returns a function that opens another checklist for the same patient and starts its clock. */
export const useEscalation = (): ((checklistId: string) => void) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return checklistId => {
    dispatch(escalateToChecklist(checklistId));
    navigation.navigate('Checklist', { checklistId }, { pop: true });
  };
};
