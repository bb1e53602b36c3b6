import {
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { advanceTime } from '../../../dev/testing/renderApp';
import * as appTextModule from '../../components/common/AppText';
import * as checkboxMarkModule from '../../components/common/CheckboxMark';

// Every row renders exactly one CheckboxMark, and all text goes through AppText.
const checkboxMarkSpy = jest.spyOn(checkboxMarkModule, 'CheckboxMark');
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

beforeEach(async () => {
  await renderChecklist('Postpartum Hemorrhage');
  checkboxMarkSpy.mockClear();
});

test('the check that starts the run renders one row', async () => {
  await pressCheckbox('Massage the fundus');
  expect(checkboxMarkSpy).toHaveBeenCalledTimes(1);
});

test('a dose renders its own row alone', async () => {
  await pressCheckbox('Massage the fundus');
  await pressCheckbox('Methylergonovine');
  checkboxMarkSpy.mockClear();

  await pressCheckbox('Carboprost');

  expect(checkboxMarkSpy).toHaveBeenCalledTimes(1);
});

test('a timer tick renders only the text of the clock', async () => {
  await pressCheckbox('Carboprost');
  appTextSpy.mockClear();

  await advanceTime(1250);

  expect(appTextSpy.mock.calls.map(([props]) => props.children)).toEqual([
    '00:01',
  ]);
});
