import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  openChecklist,
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { pressButton } from '../../../dev/testing/renderApp';
import * as timeline from '../../shared/episode/timeline';

beforeEach(async () => {
  await renderChecklist('Postpartum Hemorrhage');
  await pressCheckbox('Massage the fundus');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(timeline, 'buildTimeline').mockImplementation(() => {
      throw new Error('simulated render error');
    }),
  ];
  await pressButton('Timeline');
  spies.forEach(spy => spy.mockRestore());
});

test('after a render error the checklists can still be read', async () => {
  await openChecklist('Postpartum Hemorrhage');
  expect(screen.getByText('Carboprost 250 mcg IM')).toBeOnTheScreen();
});

test('a restart after a render error keeps the checks', async () => {
  await pressButton('Restart the app');
  await openChecklist('Postpartum Hemorrhage');
  expect(getCheckbox('Massage the fundus')).toBeChecked();
});
