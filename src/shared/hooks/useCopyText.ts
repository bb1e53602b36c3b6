import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../redux/hooks';
import { toastShown } from '../redux/overlaysSlice';

/** Returns a function that copies `text` and shows `confirmation` in a toast. */
export const useCopyText = (): ((
  text: string,
  confirmation: string,
) => void) => {
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();
  return (text, confirmation) => {
    clipboard.copyText(text);
    dispatch(toastShown({ message: confirmation }));
  };
};
