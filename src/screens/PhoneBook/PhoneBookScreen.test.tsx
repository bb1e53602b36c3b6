import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { makeMutable } from 'react-native-reanimated';
import {
  addEntry,
  editOnServer,
  fillFields,
  listEditableLabels,
  pullToRefresh,
  renderPhoneBook,
  renderSignedIn,
} from '../../../dev/testing/phoneBookActions';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  queryButton,
  restartApp,
} from '../../../dev/testing/renderApp';
import * as entryText from './EntryText';

const createEntries = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    label: `Unit ${index}`,
    number: `555 ${1000 + index}`,
  }));

/** Reports a drop as the list does. The indexes count the headings. */
const dropItem = async (from: number, to: number) => {
  const { props } = screen.UNSAFE_getByType(DraggableFlatList);
  const data = props.data.toSpliced(from, 1).toSpliced(to, 0, props.data[from]);
  act(() => props.onDragEnd({ from, to, data }));
  await flushUpdates();
};

afterEach(() => jest.restoreAllMocks());

describe('personal entries', () => {
  let services;

  beforeEach(async () => {
    services = await renderPhoneBook();
    for (const label of ['A', 'B', 'C']) {
      await addEntry(label);
    }
    await pressButton('Edit');
  });

  test('Undo puts a deleted entry back at its index', async () => {
    await pressButton('Delete B');
    expect(listEditableLabels()).toEqual(['A', 'C']);
    await pressButton('Undo');
    expect(listEditableLabels()).toEqual(['A', 'B', 'C']);
  });

  test('a double tap does not delete the row that moves up', () => {
    const press = { nativeEvent: { pageX: 350, pageY: 200 } };
    fireEvent.press(queryButton('Delete A'), press);
    fireEvent.press(queryButton('Delete B'), press);
    expect(listEditableLabels()).toEqual(['B', 'C']);
  });

  test('a dragged order survives a restart', async () => {
    await dropItem(3, 1);
    await restartApp(services);
    await pressButton('Phone Book');
    await pressButton('Edit');
    expect(listEditableLabels()).toEqual(['C', 'A', 'B']);
  });

  test('the Move sheet reorders without a drag', async () => {
    await pressButton('Move A');
    await pressButton('To bottom');
    await pressButton('Up');
    await pressButton('Close');
    expect(listEditableLabels()).toEqual(['B', 'A', 'C']);
  });

  test('an accessibility action reorders', () => {
    fireEvent(queryButton('Edit C'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    expect(listEditableLabels()).toEqual(['A', 'C', 'B']);
  });
});

describe('the drag state', () => {
  let animatedValues;

  const getListProps = () => screen.UNSAFE_getByType(DraggableFlatList).props;

  beforeEach(async () => {
    await renderSignedIn(createEntries(3));
    await pressButton('Edit');
    animatedValues = {
      touchTranslate: makeMutable(150),
      activeIndexAnim: makeMutable(1),
    };
    getListProps().onAnimValInit(animatedValues);
  });

  test('starts without the translation of an earlier swipe', () => {
    getListProps().onDragBegin(1);
    expect(animatedValues.touchTranslate.get()).toBe(0);
  });

  test('ends when a row is dropped at its own index', async () => {
    await dropItem(1, 1);
    expect(animatedValues.activeIndexAnim.get()).toBe(-1);
  });
});

describe('shared entries', () => {
  let backend;

  const listServerLabels = () =>
    backend.phoneBook.entries.map(({ label }) => label);

  beforeEach(async () => {
    ({ backend } = await renderSignedIn([...'ABC'].map(label => ({ label }))));
    await pressButton('Edit');
  });

  test('deleting asks first, and says that it affects every device', async () => {
    await pressButton('Delete B');
    expect(screen.getByText(/from every device/)).toBeOnTheScreen();
    expect(listServerLabels()).toEqual(['A', 'B', 'C']);
  });

  test('a confirmed deletion removes the entry', async () => {
    await pressButton('Delete B');
    await pressButton('Delete for everyone');
    expect(listServerLabels()).toEqual(['A', 'C']);
    expect(listEditableLabels()).toEqual(['A', 'C']);
  });

  test('a failed deletion is reported and keeps the entry', async () => {
    backend.setFault('unavailable');
    await pressButton('Delete B');
    await pressButton('Delete for everyone');
    expect(screen.getByText(/^B was not deleted/)).toBeOnTheScreen();
    expect(screen.getByText('B')).toBeOnTheScreen();
  });

  test('a drop into the other group stops at the end of its own', async () => {
    await addEntry('Pager');
    await dropItem(1, 5);
    expect(listEditableLabels()).toEqual(['B', 'C', 'A', 'Pager']);
    expect(listServerLabels()).toEqual(['B', 'C', 'A']);
  });

  test('a failed reorder returns to the stored order', async () => {
    backend.setFault('timeout');
    await dropItem(3, 1);
    expect(listEditableLabels()).toEqual(['C', 'A', 'B']);
    backend.setFault(null);
    await advanceTime(10_000);
    expect(listEditableLabels()).toEqual(['A', 'B', 'C']);
    expect(screen.getByText(/^The order was not saved/)).toBeOnTheScreen();
  });

  test('the last of two quick moves wins on a slow server', async () => {
    const { reorderEntries } = backend.api;
    jest
      .spyOn(backend.api, 'reorderEntries')
      .mockImplementationOnce(async (token, ids) => {
        await new Promise(resolve => setTimeout(resolve, 1000));
        return reorderEntries(token, ids);
      });
    await dropItem(1, 2);
    await dropItem(2, 3);
    await advanceTime(1000);
    expect(listServerLabels()).toEqual(['B', 'C', 'A']);
  });
});

describe('search', () => {
  test('is absent while the list fits the screen', async () => {
    await renderSignedIn(createEntries(3));
    expect(screen.queryByLabelText('Search numbers')).toBeNull();
  });

  test.each([' UNIT 39 ', '5551039', '(555)-1039'])(
    'finds an entry by "%s"',
    async query => {
      await renderSignedIn(createEntries(40));
      fillFields({ 'Search numbers': query });
      expect(screen.getByRole('button', { name: /^Unit/ })).toHaveTextContent(
        /Unit 39/,
      );
    },
  );

  test('does not hide an entry that is added', async () => {
    await renderSignedIn(createEntries(10));
    fillFields({ 'Search numbers': 'Unit 3' });
    await addEntry('NICU');
    expect(queryButton('NICU')).toBeOnTheScreen();
  });

  test('without a match offers Clear', async () => {
    await renderSignedIn(createEntries(40));
    fillFields({ 'Search numbers': 'zzz' });
    expect(screen.getByText('No number found')).toBeOnTheScreen();
    await pressButton('Clear');
    expect(queryButton('Unit 0')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('1,000 entries mount about one screen of rows', async () => {
    await renderSignedIn(createEntries(1000));
    expect(screen.getAllByText(/^Unit/).length).toBeLessThan(20);
  });

  describe('a refresh', () => {
    let renderText;
    let services;

    beforeEach(async () => {
      renderText = jest.spyOn(entryText, 'EntryText');
      services = await renderSignedIn([{}, ...createEntries(3)]);
      renderText.mockClear();
    });

    test('renders no row when nothing changed', async () => {
      await pullToRefresh();

      expect(renderText).not.toHaveBeenCalled();
    });

    test('renders only the row that changed', async () => {
      await editOnServer(services, { number: '555 0199' });

      expect(renderText).toHaveBeenCalledTimes(1);
    });
  });
});
