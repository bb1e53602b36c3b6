import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderChecklist } from '../../../dev/testing/checklistActions';
import { flushUpdates } from '../../../dev/testing/renderApp';

beforeEach(() => renderChecklist('Postpartum Hemorrhage'));

test('the tabs follow the scroll', async () => {
  for (const kind of ['action', 'consider', 'lab']) {
    fireEvent(screen.getByTestId(`section-${kind}`), 'layout', {
      nativeEvent: { layout: { height: 1000 } },
    });
  }

  fireEvent.scroll(screen.getByTestId('checklist-sections'), {
    nativeEvent: { contentOffset: { y: 2100 } },
  });
  await flushUpdates();

  expect(screen.getByRole('tab', { name: 'Labs' })).toBeSelected();
});

test('a tab pressed before its section is laid out scrolls to it afterwards', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Labs' }));

  fireEvent(screen.getByTestId('section-lab'), 'layout', {
    nativeEvent: { layout: { y: 4200, height: 900 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 4200,
    animated: false,
  });
});
