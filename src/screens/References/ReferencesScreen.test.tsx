import { screen } from '@testing-library/react-native';
import { renderChecklist } from '../../../dev/testing/checklistActions';
import { pressButton } from '../../../dev/testing/renderApp';
import { CONTENT_VERSION, getChecklist } from '../../content';
import { getCareBundle } from '../../content/careBundles';

const bundle = getCareBundle('aim-obstetric-hemorrhage');
let services;

beforeEach(async () => {
  services = await renderChecklist('Postpartum Hemorrhage');
  await pressButton('References');
});

test('copies a citation', async () => {
  await pressButton('Copy citation 2');
  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    getChecklist('postpartum-hemorrhage').references[1].citation,
  );
});

test('names the bundle', () => {
  expect(screen.getByText(bundle.title)).toBeOnTheScreen();
});

test('names the content version', () => {
  expect(
    screen.getByText(`Content version ${CONTENT_VERSION}`),
  ).toBeOnTheScreen();
});

test("lists the bundle's unit-level and routine elements", () => {
  const elements = bundle.elements.filter(({ level }) => level !== 'bedside');
  expect(elements).not.toEqual([]);
  for (const { text } of elements) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
