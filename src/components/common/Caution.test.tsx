import { render, screen } from '@testing-library/react-native';
import { fontFamilies } from '../../styles/typography';
import { Caution } from './Caution';

const TEXT =
  'Give 0.5 mL, not the whole syringe. Never give IV. Avoid in asthma.';

test('keeps the text word for word', () => {
  render(<Caution text={TEXT} />);
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('sets a prohibition in bold', () => {
  render(<Caution text={TEXT} />);
  expect(screen.getByText('Never give IV.')).toHaveStyle({
    fontFamily: fontFamilies.bold,
  });
});
