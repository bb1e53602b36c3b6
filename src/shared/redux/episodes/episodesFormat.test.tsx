import { screen } from '@testing-library/react-native';
import { pressButton, renderHome } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import storedEpisodes from '../../../../fixtures/stored-episodes-v1.json';

describe('format version 1', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    for (const [key, value] of Object.entries(storedEpisodes)) {
      services.storedValues.set(key, JSON.stringify(value));
    }
    await renderHome(services);
  });

  test('opens with every kind of record', async () => {
    await pressButton('Postpartum Hemorrhage, in progress');
    await pressButton('Timeline');

    const rows = screen.getAllByRole('button', { name: /^03:0/ });
    expect(
      rows.map(row => row.props.accessibilityLabel.split(', ', 2).join(' ')),
    ).toEqual([
      '03:00:00 Started',
      '03:01:00 Massage the fundus',
      '03:02:00 Carboprost 250 mcg IM',
      '03:03:00 Fibrinogen: 100 to 199 mg/dL',
      '03:04:00 Blood loss 750 mL',
      '03:05:00 Call to Blood Bank',
    ]);
  });

  test('opens with its earlier episode', async () => {
    await pressButton('Events');
    expect(screen.getByText('Started today 01:00')).toBeOnTheScreen();
  });
});
