import { screen } from '@testing-library/react-native';
import {
  pressCheckbox,
  renderChecklist,
  selectLabValue,
} from '../../../dev/testing/checklistActions';
import {
  pressButton,
  restartApp,
  START_TIME,
} from '../../../dev/testing/renderApp';

const HEMORRHAGE = 'Postpartum Hemorrhage';

const setClock = (time: string) =>
  jest.setSystemTime(new Date(`${START_TIME.toDateString()} ${time}`));

const copyTimelineLines = async services => {
  await pressButton('Copy timeline');
  return services.clipboard.copyText.mock.lastCall[0].split('\n');
};

test('is exact from hemorrhage through embolism to arrest, across a restart', async () => {
  const services = await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Massage the fundus');
  setClock('03:13:10');
  await pressButton('Add blood loss');
  await pressButton('+500 mL');
  setClock('03:14:20');
  await pressCheckbox('Tranexamic acid');
  setClock('03:20:05');
  await selectLabValue('Fibrinogen', 'Below 100 mg/dL');
  setClock('03:25:00');
  await pressButton('Open Amniotic Fluid Embolism');

  await restartApp(services, 60_000);
  await pressButton('Amniotic Fluid Embolism, in progress');
  setClock('03:45:30');
  await pressButton(/^Given again: Tranexamic acid/);
  setClock('03:47:00');
  await pressButton('Arrest');
  setClock('03:47:40');
  await pressCheckbox('Epinephrine 0.1 mg/mL 1 mg');
  setClock('03:51:00');
  await pressButton(/^Given again: Epinephrine/);
  setClock('03:58:15');
  await pressButton('End');
  await pressButton('Timeline');

  expect(await copyTimelineLines(services)).toEqual([
    '03:12:00 Started (Postpartum Hemorrhage)',
    '03:12:00 Massage the fundus (Postpartum Hemorrhage)',
    '03:13:10 Blood loss 500 mL (Total 500 mL; Postpartum Hemorrhage)',
    '03:14:20 Tranexamic acid 1 g over 10 minutes IV (Dose 1 of 2; Postpartum Hemorrhage)',
    '03:20:05 Fibrinogen: Below 100 mg/dL (Critical; Postpartum Hemorrhage)',
    '03:25:00 Started (Amniotic Fluid Embolism)',
    '03:45:30 Tranexamic acid 1 g over 10 minutes IV (Dose 2 of 2; Amniotic Fluid Embolism)',
    '03:47:00 Started (Maternal Cardiac Arrest)',
    '03:47:40 Epinephrine 0.1 mg/mL 1 mg (10 mL) IV or IO (Dose 1; Maternal Cardiac Arrest)',
    '03:51:00 Epinephrine 0.1 mg/mL 1 mg (10 mL) IV or IO (Dose 2; Maternal Cardiac Arrest)',
    '03:58:15 Ended (Maternal Cardiac Arrest)',
  ]);
});

describe('moving a time earlier', () => {
  let services;

  beforeEach(async () => {
    services = await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    setClock('03:18:00');
    await pressCheckbox('Massage the fundus');
    setClock('03:20:00');
    await pressCheckbox('Carboprost');
    await pressButton('Timeline');
    await pressButton(/^03:20:00, Carboprost/);
    await pressButton('5 min earlier');
    await pressButton('Save time');
  });

  test('puts the record in its new position', async () => {
    expect(await copyTimelineLines(services)).toEqual([
      expect.stringMatching(/^03:12:00 Started/),
      expect.stringMatching(/^03:15:00 Carboprost/),
      expect.stringMatching(/^03:18:00 Massage/),
    ]);
  });

  test('changes the time since the last dose', async () => {
    await pressButton('Back');
    expect(screen.getByText('Last 03:15, 5 min ago')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressButton('Undo');
    expect(screen.getByText('03:20:00')).toBeOnTheScreen();
  });
});

test('an end cannot be moved before its start', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressButton('Start');
  setClock('03:15:00');
  await pressButton('End');
  await pressButton('Timeline');
  await pressButton(/^03:15:00, Ended/);

  expect(screen.getByRole('button', { name: '5 min earlier' })).toBeDisabled();
});
