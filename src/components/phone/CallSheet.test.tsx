import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  openChecklist,
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import {
  changeOnServer,
  editOnServer,
  fillFields,
  renderSignedIn,
} from '../../../dev/testing/phoneBookActions';
import {
  flushUpdates,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';

describe('from a checklist', () => {
  let services;

  beforeEach(async () => {
    services = await renderSignedIn([{ internalCode: '55' }]);
    await pressButton('Back');
    await openChecklist('Postpartum Hemorrhage');
  });
  afterEach(() => jest.restoreAllMocks());

  test('two taps dial, without waiting for canDial and without the house phone code', async () => {
    services.dialer.canDial.mockReturnValue(new Promise(() => {}));
    await pressButton('Call Blood Bank');
    await pressButton('Call');
    expect(services.dialer.dial.mock.calls).toEqual([['tel:5550100']]);
  });

  test('a double tap dials once', async () => {
    await pressButton('Call Blood Bank');
    fireEvent.press(queryButton('Call'));
    await pressButton('Call');
    expect(services.dialer.dial).toHaveBeenCalledTimes(1);
  });

  test('a call appears in the timeline', async () => {
    await pressCheckbox('Massage the fundus');
    await pressButton('Call Blood Bank');
    await pressButton('Call');
    await pressButton('Timeline');
    expect(screen.getByText('Call to Blood Bank')).toBeOnTheScreen();
  });

  test('a rejected call is reported, not recorded, and can be retried', async () => {
    services.dialer.dial.mockRejectedValue(new Error('canceled'));
    await pressCheckbox('Massage the fundus');
    await pressButton('Call Blood Bank');
    await pressButton('Call');
    expect(screen.getByText(/^The call was not placed/)).toBeOnTheScreen();
    expect(services.storedValues.get('episodes')).not.toContain('Blood Bank');
    expect(queryButton('Call')).toBeEnabled();
  });

  test('an open sheet dials the current number', async () => {
    await pressButton('Call Blood Bank');
    await editOnServer(services, { number: '555 0199' });
    expect(screen.getByText('555 0199')).toBeOnTheScreen();
    await pressButton('Call');
    expect(services.dialer.dial).toHaveBeenCalledWith('tel:5550199');
  });

  test('an open sheet says that its entry was deleted', async () => {
    await pressButton('Call Blood Bank');
    await changeOnServer(() =>
      services.backend.phoneBook.deleteEntry('Blood Bank'),
    );
    expect(screen.getByText('Number removed')).toBeOnTheScreen();
    expect(queryButton('Call')).toBeNull();
  });

  test('the back button closes the sheet and stays on the checklist', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Call Blood Bank');
    const [, handleBack] = addEventListener.mock.lastCall;
    act(() => {
      expect(handleBack()).toBe(true);
    });
    await flushUpdates();
    expect(queryButton('Call')).toBeNull();
    expect(queryButton('Call Blood Bank')).toBeOnTheScreen();
  });
});

test('an entry with only a house phone code has no Call button', async () => {
  await renderSignedIn([{ number: '', internalCode: '*99' }]);
  await pressButton('Blood Bank');
  expect(screen.getByText('*99')).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test.each(['Postpartum Hemorrhage', 'Eclampsia'])(
  'the empty quick-call bar of %s adds the blood bank and returns',
  async title => {
    await renderChecklist(title);
    await pressButton('Add your blood bank');
    fillFields({ Number: '555 0100' });
    await pressButton('Save');
    expect(queryButton('Call Blood Bank')).toBeOnTheScreen();
  },
);
