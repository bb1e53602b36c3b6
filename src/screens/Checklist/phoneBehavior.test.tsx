import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform, StatusBar, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { flushUpdates, pressButton } from '../../../dev/testing/renderApp';

const HEMORRHAGE = 'Postpartum Hemorrhage';

const queryTitle = () => screen.queryByRole('heading', { name: HEMORRHAGE });

test('clinical text has no line limit and no font scale limit', async () => {
  await renderChecklist(HEMORRHAGE);
  const texts = screen
    .getAllByRole('checkbox')
    .flatMap(row => within(row).UNSAFE_getAllByType(Text))
    .filter(text => typeof text.props.children === 'string');

  const limitedTexts = texts
    .filter(({ props }) => props.numberOfLines || props.maxFontSizeMultiplier)
    .map(text => text.props.children);

  expect(new Set(limitedTexts)).toEqual(new Set(['Doses']));
});

test('the header and the call bar stay clear of the system bars', async () => {
  const insets = { top: 59, bottom: 34, left: 0, right: 0 };
  jest.mocked(useSafeAreaInsets).mockReturnValue(insets);
  await renderChecklist(HEMORRHAGE);

  const listAncestorStyles = element =>
    element
      ? [element.props.style, ...listAncestorStyles(element.parent)].flat(
          Infinity,
        )
      : [];

  expect(listAncestorStyles(queryTitle())).toContainEqual({ paddingTop: 59 });
  expect(listAncestorStyles(screen.getByText('All'))).toContainEqual({
    paddingBottom: 34,
  });
});

test('the status bar is dark on the light header', async () => {
  await renderChecklist(HEMORRHAGE);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content',
  );
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const handlers = [];

    const pressBack = async () => {
      act(() => {
        [...handlers].reverse().some(handler => handler());
      });
      await flushUpdates();
    };

    beforeEach(async () => {
      jest
        .spyOn(BackHandler, 'addEventListener')
        .mockImplementation((_, handler) => {
          handlers.push(handler);
          return {
            remove: () => handlers.splice(handlers.indexOf(handler), 1),
          };
        });
      await renderChecklist(HEMORRHAGE);
    });

    test.each([
      [
        'a sheet',
        () => pressCheckbox('Add a second uterotonic'),
        'Back to the checklist',
      ],
      ['a lab menu', () => pressButton(/^Fibrinogen value/), 'Pending'],
      ['a dialog', () => pressButton('Reset'), 'Reset checklist'],
    ])('closes %s and stays on the checklist', async (_, open, overlayText) => {
      await open();
      await pressBack();
      expect(screen.queryByText(overlayText)).toBeNull();
      expect(queryTitle()).toBeOnTheScreen();
    });

    test('returns to Home when nothing is open', async () => {
      await pressBack();
      expect(queryTitle()).toBeNull();
    });
  });
}
