import { ACCEPT_LABEL, openHome } from '../support/actions';
import type { Device } from '../support/device';
import { allowHttpStatus } from './apiFaults';
import { startHemorrhage } from './checklistStates';
import { signInWithEntries, signInWithLongestText } from './institutions';
import type { OpenState, ScreenStates } from './screenState';

const RENDER_ERROR = 'simulated render error';

/** Home trims the query while it renders. */
const causeRenderError = async (device: Device) => {
  device.allowError(new RegExp(RENDER_ERROR));
  await openHome(device);
  await device.page.evaluate(message => {
    const { trim } = String.prototype;
    Object.assign(String.prototype, {
      trim(this: string) {
        if (String(this) === message) {
          throw new Error(message);
        }
        return trim.call(this);
      },
    });
  }, RENDER_ERROR);
  await device.fillFields({ 'Search checklists': RENDER_ERROR });
};

const createSettingsDialogState =
  (rowTitle: string): OpenState =>
  async device => {
    await openHome(device);
    await device.tapButtons('Settings', rowTitle);
    return device.getDialog();
  };

export const GENERAL_STATES: ScreenStates = {
  disclaimer: async device => {
    await device.launch();
    return device.getButton(ACCEPT_LABEL);
  },
  'disclaimer-content-update': async device => {
    await openHome(device);
    await device.page.waitForFunction(() => {
      const text = localStorage.disclaimer ?? '';
      localStorage.disclaimer = text.replace(/\\"[^\\]+\\"(?=",)/, '\\"0\\"');
      return localStorage.disclaimer !== text;
    });
    await device.launch();
    return device.getText(/^The checklists were updated/);
  },
  home: async device => {
    await openHome(device);
    return device.getText('Rare');
  },
  'home-running': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Back');
    return device.getButton(/in progress$/);
  },
  'home-search': async device => {
    await openHome(device);
    await device.fillFields({ 'Search checklists': 'bleeding' });
    return device.getButton('Erase search');
  },
  'home-search-empty': async device => {
    await openHome(device);
    await device.fillFields({ 'Search checklists': 'zzz' });
    return device.getText('No checklist found');
  },
  'home-signed-out': async device => {
    await signInWithEntries(device);
    allowHttpStatus(device, 401);
    await device.page.evaluate(() => {
      localStorage['preview.token'] = 'invalid-token';
    });
    await device.launch();
    return device.getButton('Sign in again');
  },
  'storage-notice-damaged': async device => {
    await device.page.addInitScript(() => {
      localStorage.episodes = '{';
    });
    await openHome(device);
    return device.getButton('Set it aside');
  },
  'storage-notice-full': async device => {
    await device.page.addInitScript(() => {
      Storage.prototype.setItem = () => {
        throw new Error('simulated quota error');
      };
    });
    await openHome(device);
    await device.tapButtons('Postpartum Hemorrhage');
    return device.getText(/This device may be full/);
  },
  'error-fallback': async device => {
    await causeRenderError(device);
    return device.getButton('Restart the app');
  },
  'error-fallback-checklist': async device => {
    await causeRenderError(device);
    await device.tapButtons('Postpartum Hemorrhage');
    return device.getButton('All checklists');
  },
  'how-to': async device => {
    await openHome(device);
    await device.tapButtons('How-To');
    return device.page.getByTestId('illustration').last();
  },
  settings: async device => {
    await openHome(device);
    await device.tapButtons('Settings');
    return device.getText('Content version');
  },
  'settings-longest-name': async device => {
    await signInWithLongestText(device);
    await device.tapButtons('Back', 'Settings');
    return device.getButton('Sign out');
  },
  'settings-sign-out-dialog': async device => {
    await signInWithLongestText(device);
    await device.tapButtons('Back', 'Settings', 'Sign out');
    return device.getDialog();
  },
  'settings-clear-dialog': createSettingsDialogState('Clear personal data'),
  'settings-disclaimer-sheet': createSettingsDialogState('Disclaimer'),
};
