import type { ApiFailure } from '../../services/api/apiError';
import { formatCount } from './text';

/** The cause and the next step, for the user. */
export const describeFailure = (failure: ApiFailure): string => {
  switch (failure.kind) {
    case 'unauthorized':
      return 'This device was signed out. Sign in again.';
    case 'throttled':
      return failure.retryAfterSeconds === null
        ? 'Too many attempts. Try again later.'
        : `Too many attempts. Try again in ${formatCount(Math.ceil(failure.retryAfterSeconds / 60), 'minute')}.`;
    case 'conflict':
      return 'This number was changed on another device.';
    case 'notFound':
      return 'It is no longer on the server.';
    case 'entryLimit':
      return 'The shared phone book holds up to 1,000 numbers. Delete some first.';
    case 'fileRefused':
      return failure.reason;
    case 'tooLarge':
      return 'This file is larger than 2 MB. Copy only the phone list into a new file.';
    case 'alreadyConfirmed':
      return 'This file was already imported. Choose it again to replace other numbers.';
    case 'invalidRequest':
      return 'The server did not accept these values. Check them and try again.';
    case 'timeout':
      return 'The server took too long to answer. Try again.';
    case 'unavailable':
      return 'The server could not be reached. Check the connection and try again.';
    case 'keychain':
      return 'This device’s secure storage is unavailable. Restart the device and try again.';
  }
};
