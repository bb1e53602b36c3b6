import { openHome, tapCheckbox, tapTab } from '../support/actions';
import type { Device } from '../support/device';
import { signInWithEntries, signInWithLongestText } from './institutions';
import type { OpenState, ScreenStates } from './screenState';

const HEMORRHAGE = 'Postpartum Hemorrhage';

const openChecklist = async (device: Device, title = HEMORRHAGE) => {
  await openHome(device);
  await device.tapButtons(title);
};

const giveCarboprost = async (device: Device) => {
  await tapCheckbox(device, 'Add a second uterotonic');
  await device.tap(
    device.getDialog().getByRole('checkbox', { name: /^Carboprost/ }),
  );
};

const selectCriticalLab = async (device: Device) => {
  await tapTab(device, 'Labs');
  await device.tapButtons('Fibrinogen value: select');
  await device.tap(device.getByRole('menuitem', '100 to 199 mg/dL'));
};

/** Records checks, blood loss, a dose and a critical lab value over 6 minutes. */
const recordHemorrhage = async (device: Device) => {
  await tapCheckbox(device, 'Call the hemorrhage team');
  await device.page.clock.fastForward('01:00');
  await tapCheckbox(device, 'Massage the fundus');
  await device.tapButtons('Add blood loss', '+500 mL');
  await giveCarboprost(device);
  await device.tapButtons('Close');
  await device.page.clock.fastForward('05:00');
  await selectCriticalLab(device);
  await tapTab(device, 'Action Items');
};

export const startHemorrhage = async (device: Device) => {
  await openChecklist(device);
  await recordHemorrhage(device);
};

const escalateAfterIdleTime = async (device: Device) => {
  await startHemorrhage(device);
  await device.page.clock.fastForward('45:00');
  await device.tapButtons('Arrest');
};

/** Makes more timers due than the strip has chips. */
const exceedTimers = async (device: Device) => {
  await openChecklist(device);
  await tapCheckbox(device, 'Call out vital signs');
  await device.tapButtons('Arrest');
  await tapCheckbox(device, 'Start CPR');
  await tapCheckbox(device, 'Attach pads');
  await tapCheckbox(device, 'Epinephrine');
  await device.tapButtons('Open Massive Transfusion');
  await tapCheckbox(device, 'Check temperature');
  await device.page.clock.fastForward('16:00');
};

const createSectionState =
  (title: string, sectionTitle: string): OpenState =>
  async device => {
    await openChecklist(device, title);
    await device.getButton('References').waitFor();
    await tapTab(device, sectionTitle);
    return device.getByRole('heading', sectionTitle);
  };

export const CHECKLIST_STATES: ScreenStates = {
  'checklist-idle': async device => {
    await openChecklist(device);
    return device.getButton('References');
  },
  'checklist-running': async device => {
    await signInWithEntries(device);
    await device.tapButtons('Back', HEMORRHAGE);
    await recordHemorrhage(device);
    return device.getButton('Call Blood Bank');
  },
  'checklist-longest-labels': async device => {
    await signInWithLongestText(device);
    await device.tapButtons('Back', 'Amniotic Fluid Embolism', 'Start');
    return device.getButton('References');
  },
  'checklist-consider': createSectionState(HEMORRHAGE, 'Consider'),
  'checklist-medications': createSectionState(HEMORRHAGE, 'Medications'),
  'checklist-longest-doses': createSectionState('Eclampsia', 'Medications'),
  'checklist-lab-menu': async device => {
    await openChecklist(device);
    await device.tapButtons('Fibrinogen value: select');
    return device.getByRole('menuitem', 'Pending');
  },
  'checklist-critical-lab': async device => {
    await openChecklist(device);
    await device.getButton('References').waitFor();
    await selectCriticalLab(device);
    return device.getText(/^Critical: /);
  },
  'checklist-undo-toast': async device => {
    await openChecklist(device);
    await tapCheckbox(device, 'Massage the fundus');
    await tapCheckbox(device, 'Massage the fundus');
    return device.getButton('Undo');
  },
  'checklist-continued-event': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Back', 'Maternal Sepsis');
    return device.getButton('Different patient');
  },
  'checklist-ended': async device => {
    await startHemorrhage(device);
    await device.tapButtons('End');
    return device.getButton('Resume');
  },
  'checklist-unconfirmed-patient': async device => {
    await escalateAfterIdleTime(device);
    return device.getButton('Same patient');
  },
  'record-owner-sheet': async device => {
    await escalateAfterIdleTime(device);
    await tapCheckbox(device, 'Start CPR');
    await device.tapButtons('Different patient');
    return device.getButton('New patient: move to the new event');
  },
  'checklist-timers-due': async device => {
    await exceedTimers(device);
    return device.getButton(/ more due$/);
  },
  'timers-due-sheet': async device => {
    await exceedTimers(device);
    await device.tapButtons(/ more due$/);
    return device.getDialog();
  },
  'timer-sheet': async device => {
    await openChecklist(device);
    await tapCheckbox(device, 'Call out vital signs');
    await device.tapButtons(/^Vital signs .* left$/);
    return device.getDialog();
  },
  'dose-sheet': async device => {
    await openChecklist(device);
    await giveCarboprost(device);
    await device.page.clock.fastForward('05:00');
    return device.getDialog().getByRole('button', { name: /^Given again/ });
  },
  'blood-loss-sheet': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Add blood loss', '3', '5', '0');
    return device.getButton(/^Add 350/);
  },
  'reset-dialog': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Reset');
    return device.getButton('Reset checklist');
  },
  'patient-question': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Back');
    await device.page.clock.fastForward('45:00');
    await device.tapButtons(HEMORRHAGE);
    return device.getText('Is this the same patient?');
  },
  references: async device => {
    await openChecklist(device);
    await device.tapButtons('References');
    return device.getButton('Copy citation 1');
  },
};
