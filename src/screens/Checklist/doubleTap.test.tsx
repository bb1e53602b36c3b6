import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { advanceTime } from '../../../dev/testing/renderApp';

const MASSAGE = 'Massage the fundus';

const getButton = (name: string) => screen.getByRole('button', { name });

/** Presses `element` at a point on the screen, then waits as between two taps of a double tap. */
const tapElementAt = async (element, pageY: number) => {
  fireEvent.press(element, { nativeEvent: { pageX: 200, pageY } });
  await advanceTime(200);
};

beforeEach(() => renderChecklist('Postpartum Hemorrhage'));

test('a double tap on an action leaves it checked', async () => {
  await tapElementAt(getCheckbox(MASSAGE), 100);
  await tapElementAt(getCheckbox(MASSAGE), 104);
  expect(getCheckbox(MASSAGE)).toBeChecked();
});

test('the second tap does not record the dose that a sheet put under the finger', async () => {
  await tapElementAt(getCheckbox('Add a second uterotonic'), 200);
  await tapElementAt(getCheckbox('Carboprost'), 200);
  expect(getCheckbox('Carboprost')).not.toBeChecked();
});

test('the second tap on Start does not press End', async () => {
  await tapElementAt(getButton('Start'), 300);
  await tapElementAt(getButton('End'), 300);
  expect(getButton('End')).toBeOnTheScreen();
});

test('quick taps on two rows check both', async () => {
  await tapElementAt(getCheckbox(MASSAGE), 400);
  await tapElementAt(getCheckbox('Confirm a 16-'), 460);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
