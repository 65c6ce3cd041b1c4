import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { steady } from './steady';

test('a steady control is redrawn for a new label but not a new handler, and calls the latest one', () => {
  const draw = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
  const Control = steady(draw);
  const [first, second] = [jest.fn(), jest.fn()];

  render(<Control label="Save" onPress={first} />);
  screen.rerender(<Control label="Save" onPress={second} />);
  fireEvent.press(screen.getByText('Save'));
  expect([draw, first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);

  screen.rerender(<Control label="Saved" onPress={second} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
