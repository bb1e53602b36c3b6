import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import {
  moveClock,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../shared/utils/time';

const HEMORRHAGE = 'Postpartum Hemorrhage';
const ARREST = 'Maternal Cardiac Arrest';

test('one tap opens cardiac arrest and starts its clock', async () => {
  await renderChecklist('Eclampsia');
  await pressButton('Arrest');
  await moveClock(MINUTE_MS);

  expect(screen.getByRole('heading', { name: ARREST })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('01:00');
});

test("the newborn's checklist has no maternal arrest button", async () => {
  await renderChecklist('Neonatal Resuscitation');
  expect(queryButton('Arrest')).toBeNull();
});

test('running checklists are one tap from each other', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Massage the fundus');
  await pressButton('Arrest');
  await pressButton(`Switch to ${HEMORRHAGE}`);

  expect(getCheckbox('Massage the fundus')).toBeChecked();
  expect(queryButton(`Switch to ${ARREST}`)).toBeOnTheScreen();
});

test('Home shows a running checklist with its progress', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Massage the fundus');
  await pressButton('Back');

  expect(queryButton(`${HEMORRHAGE}, in progress`)).toHaveTextContent(
    /In progress · 1 done/,
  );
});
