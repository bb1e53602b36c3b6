import { screen } from '@testing-library/react-native';
import {
  renderPhoneBook,
  signIn,
  signOut,
} from '../../../dev/testing/phoneBookActions';
import {
  advanceTime,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { ApiError } from '../../services/api/apiError';

let services;

beforeEach(async () => {
  services = await renderPhoneBook();
});

test('a refusal says to check the login', async () => {
  await signIn('wrong');
  expect(
    screen.getByText('Sign-in failed, check the institution login'),
  ).toBeOnTheScreen();
});

test('throttling names the delay', async () => {
  jest
    .spyOn(services.api, 'signIn')
    .mockRejectedValue(
      new ApiError({ kind: 'throttled', retryAfterSeconds: 830 }),
    );
  await signIn();
  expect(screen.getByText(/Try again in 14 minutes/)).toBeOnTheScreen();
});

test('a timeout shows a retry note and keeps the form', async () => {
  services.backend.setFault('timeout');
  await signIn();
  await advanceTime(10_000);
  expect(screen.getByText(/took too long.*Try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    TEST_LOGIN.password,
  );
});

test('a keychain failure is reported', async () => {
  services.tokenStore.writeToken.mockRejectedValue(new Error('locked'));
  await signIn();
  expect(screen.getByText(/secure storage is unavailable/)).toBeOnTheScreen();
});

test('a token that the keychain did not store is revoked', async () => {
  const signOutSpy = jest.spyOn(services.api, 'signOut');
  services.tokenStore.writeToken.mockRejectedValue(new Error('locked'));

  await signIn();

  expect(signOutSpy).toHaveBeenCalledTimes(1);
});

test('a late response to an abandoned attempt does not undo a sign-out', async () => {
  const { signIn: sendSignIn } = services.api;
  jest.spyOn(services.api, 'signIn').mockImplementationOnce(async login => {
    await new Promise(resolve => setTimeout(resolve, 9000));
    return sendSignIn(login);
  });
  await signIn();
  await pressButton('Back');
  await signIn();
  await signOut();
  await advanceTime(9000);
  expect(queryButton('Sign in')).toBeOnTheScreen();
  expect(await services.tokenStore.readToken()).toBeNull();
});

test('an empty field is reported without a request', async () => {
  const signInSpy = jest.spyOn(services.api, 'signIn');
  await signIn('');
  expect(screen.getByText('Enter the password')).toBeOnTheScreen();
  expect(signInSpy).not.toHaveBeenCalled();
});

test('a password manager can fill both fields', async () => {
  await pressButton('Sign in');
  expect(screen.getByLabelText('Username').props.autoComplete).toBe('username');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
  });
});
