import { openHome } from '../support/actions';
import type { Device } from '../support/device';
import { startHemorrhage } from './checklistStates';
import type { ScreenStates } from './screenState';

const openTwoEvents = async (device: Device) => {
  await startHemorrhage(device);
  await device.tapButtons('End', 'Back', 'Eclampsia');
  await device.tapButtons('New patient: start clean', 'Start');
  await device.tapButtons('Back', 'Events');
};

export const EVENT_STATES: ScreenStates = {
  timeline: async device => {
    await startHemorrhage(device);
    await device.tapButtons('Timeline');
    return device.getButton('Copy timeline');
  },
  'timeline-move-sheet': async device => {
    await startHemorrhage(device);
    await device.tapButtons('Timeline', /Fibrinogen/, '1 min earlier');
    return device.getText(/^1 min before/);
  },
  'events-empty': async device => {
    await openHome(device);
    await device.tapButtons('Settings', 'Events');
    return device.getText('No events');
  },
  events: async device => {
    await openTwoEvents(device);
    return device.getText('Earlier events');
  },
  'earlier-event': async device => {
    await openTwoEvents(device);
    await device.tap(
      device.getButton(/^Started /).filter({ hasText: 'Hemorrhage' }),
    );
    return device.getButton('Resume this event');
  },
};
