import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  selectHasSignedOutNotice,
  signedOutNoticeDismissed,
} from '../../shared/redux/phoneBook/sessionSlice';
import { AppButton } from '../common/AppButton';
import { Notice } from '../common/Notice';

/** Shown from a 401 until the user signs in or dismisses it. */
export const SignedOutNotice = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  if (!useAppSelector(selectHasSignedOutNotice)) {
    return null;
  }
  return (
    <View role="alert">
      <Notice
        icon="account-off-outline"
        message="This device was signed out, so your unit’s shared numbers were removed."
      >
        <AppButton
          label="Dismiss"
          variant="text"
          color="warning"
          onPress={() => dispatch(signedOutNoticeDismissed())}
        />
        <AppButton
          label="Sign in again"
          variant="text"
          color="warning"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Notice>
    </View>
  );
};
