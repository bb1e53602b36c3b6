import { screen } from '@testing-library/react-native';
import { renderChecklist } from '../../../../dev/testing/checklistActions';
import { pressButton } from '../../../../dev/testing/renderApp';

const addQuickAmount = async (label: string) => {
  await pressButton('Add blood loss');
  await pressButton(label);
};

beforeEach(async () => {
  await renderChecklist('Postpartum Hemorrhage');
  await addQuickAmount('+500 mL');
});

test('hemorrhage checklists share one total', async () => {
  await pressButton('Open Massive Transfusion');
  await addQuickAmount('+250 mL');
  expect(screen.getByText('750 mL')).toBeOnTheScreen();
});

test('the number pad adds any amount', async () => {
  await pressButton('Add blood loss');
  for (const key of ['7', '3', 'Erase last digit', '00']) {
    await pressButton(key);
  }
  await pressButton('Add 700 mL (total 1,200 mL)');
  expect(screen.getByText('1,200 mL')).toBeOnTheScreen();
});

test('the number pad takes no fifth digit', async () => {
  await pressButton('Add blood loss');
  for (const key of ['1', '2', '00']) {
    await pressButton(key);
  }
  expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
});

test('a wrong amount can be removed later', async () => {
  await addQuickAmount('+100 mL');
  await pressButton('Add blood loss');
  await pressButton('Remove 500 mL from 03:12');
  await pressButton('Close');
  expect(screen.getByText('100 mL')).toBeOnTheScreen();
});
