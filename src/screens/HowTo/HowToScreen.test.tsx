import { screen, fireEvent, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { pressButton, renderHome } from '../../../dev/testing/renderApp';
import { getSampleItem } from './illustrations/sampleContent';
import { TOPIC_GROUPS } from './topicGroups';

const HIDDEN = { includeHiddenElements: true };
const titles = TOPIC_GROUPS.flatMap(({ topics }) =>
  topics.map(topic => topic.title),
);

const renderHowTo = async () => {
  await renderHome();
  await pressButton('How-To');
};

const getSection = (title: string) =>
  within(screen.getByTestId(`topic-${title}`));

test('has a link, a heading and an example for each topic', async () => {
  await renderHowTo();
  expect(
    screen.getAllByRole('link').map(link => link.props.accessibilityLabel),
  ).toEqual(titles);
  for (const title of titles) {
    const section = getSection(title);
    expect(section.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(section.getByText('Example', HIDDEN)).toBeOnTheScreen();
  }
});

test('scrolls to the section of a link', async () => {
  await renderHowTo();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce(function (_, onSuccess) {
      onSuccess(0, this.props.testID === 'topic-Timers' ? 3200 : 0);
    });
  fireEvent.press(screen.getByRole('link', { name: 'Timers' }));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 3200,
    animated: false,
  });
});

test('scrolls back to the contents', async () => {
  await renderHowTo();
  await pressButton('Contents');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 0,
    animated: false,
  });
});

test('shows a label in a step without its brackets', async () => {
  await renderHowTo();
  expect(getSection('Add a number').getByText('Tap Save.')).toBeOnTheScreen();
});

test('hides the illustrations from a screen reader', async () => {
  await renderHowTo();
  expect(screen.queryAllByTestId('illustration')).toEqual([]);
});

test('has no interactive element in an illustration', async () => {
  await renderHowTo();
  const interactiveElements = screen
    .getAllByTestId('illustration', HIDDEN)
    .flatMap(illustration =>
      illustration.findAll(({ props }) => props.onPress || props.onChangeText),
    );
  expect(interactiveElements).toHaveLength(0);
});

test('shows the dose from the content', async () => {
  await renderHowTo();
  const { dose, route } = getSampleItem('pph-med-carboprost').medication;
  expect(
    getSection('Doses and repeats').getByText(`${dose} ${route}`, HIDDEN),
  ).toBeOnTheScreen();
});

test('neither shows nor changes the active episode', async () => {
  const { storedValues } = await renderChecklist('Postpartum Hemorrhage');
  await pressCheckbox('Carboprost');
  await pressButton('Back');
  const expectedValues = new Map(storedValues);
  await pressButton('How-To');
  expect(
    getSection('Doses and repeats').queryByText('03:12', HIDDEN),
  ).toBeNull();
  expect(storedValues).toEqual(expectedValues);
});
