import { fireEvent, screen } from '@testing-library/react-native';
import { openChecklist } from '../../../dev/testing/checklistActions';
import { pressButton, renderHome } from '../../../dev/testing/renderApp';
import { checklists, listItems } from '../../content';

const typeQuery = (query: string) =>
  fireEvent.changeText(screen.getByLabelText('Search checklists'), query);

beforeEach(() => renderHome());

test.each(checklists)(
  'one tap opens $title with every item',
  async checklist => {
    await openChecklist(checklist.title);
    expect(screen.getAllByRole('checkbox')).toHaveLength(
      listItems(checklist).length,
    );
  },
);

test('cardiac arrest is pinned', async () => {
  await pressButton('Maternal Cardiac Arrest, pinned');
  expect(
    screen.getByRole('heading', { name: 'Maternal Cardiac Arrest' }),
  ).toBeOnTheScreen();
});

test('search filters the list as the user types', () => {
  typeQuery('dantro');
  expect(screen.getByText('Malignant Hyperthermia')).toBeOnTheScreen();
  expect(screen.queryByText('Eclampsia')).toBeNull();
});

test('Clear brings the groups back', async () => {
  typeQuery('zzz');
  await pressButton('Clear');
  expect(screen.getByRole('heading', { name: 'Common' })).toBeOnTheScreen();
});
