import { render, screen } from '@testing-library/react-native';
import { toQuantity } from '../../utils/units/quantity';
import { FigureText } from './FigureText';

test('the unit has no line height of its own, which on Android would clip the figure', () => {
  render(<FigureText value={toQuantity(1200, 'sqFt')} variant="display" />);
  expect(screen.getByText('sq ft').props.style).not.toHaveProperty('lineHeight');
});
