import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FormScreen } from '../../components/common/FormScreen';
import { IconButton } from '../../components/common/IconButton';
import { TextField } from '../../components/common/TextField';
import type { ScreenProps } from '../../routes/routes';
import { getApiFailure } from '../../services/api/apiError';
import { useIsShortWindow } from '../../shared/hooks/useWindowLayout';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signIn } from '../../shared/redux/phoneBook/sessionThunks';
import { describeFailure } from '../../shared/utils/failureMessages';

const INTRODUCTION =
  'Sign in with the login that your unit shares. Its numbers then stay on this device, with or without signal.';

const describeSignInError = (error: unknown): string => {
  const failure = getApiFailure(error);
  return failure.kind === 'unauthorized' || failure.kind === 'invalidRequest'
    ? 'Sign-in failed, check the institution login'
    : describeFailure(failure);
};

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const dispatch = useAppDispatch();
  const isShortWindow = useIsShortWindow();
  const passwordRef = useRef<TextInput>(null);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasUsername = username.trim() !== '';
  const hasPassword = password !== '';

  const submitForm = async () => {
    setHasSubmitted(true);
    if (!hasUsername || !hasPassword || isSigningIn) {
      return;
    }
    Keyboard.dismiss();
    setErrorMessage(undefined);
    setIsSigningIn(true);
    try {
      await dispatch(signIn({ username, password }));
      // The user may have left for a checklist while the server was slow.
      if (navigation.isFocused()) {
        navigation.popTo('PhoneBook');
      }
    } catch (error) {
      setErrorMessage(describeSignInError(error));
      setIsSigningIn(false);
    }
  };

  return (
    <FormScreen
      title="Institution sign-in"
      notice={
        errorMessage !== undefined && <ErrorNotice message={errorMessage} />
      }
      submitButtonProps={{
        label: 'Sign in',
        isLoading: isSigningIn,
        onPress: submitForm,
      }}
    >
      {isShortWindow ? (
        <AppText color="textSecondary">{INTRODUCTION}</AppText>
      ) : (
        <EmptyState
          icon="hospital-building"
          title="Your unit’s numbers"
          message={INTRODUCTION}
        />
      )}
      <TextField
        label="Username"
        value={username}
        error={hasSubmitted && !hasUsername ? 'Enter the username' : undefined}
        onChangeText={setUsername}
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        value={password}
        error={hasSubmitted && !hasPassword ? 'Enter the password' : undefined}
        hint="Ask your unit educator or manager for the login."
        onChangeText={setPassword}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            accessibilityLabel={
              isPasswordVisible ? 'Hide password' : 'Show password'
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </FormScreen>
  );
};
