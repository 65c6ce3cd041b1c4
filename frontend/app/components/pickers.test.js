import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from '../../test/gestures';
import { DateField, Select, TimeField } from './index';

async function pick(Field, moment) {
  const onChange = jest.fn();
  render(<Field label="When" onChange={onChange} />);
  await tap(/When/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
  if (Platform.OS === 'ios') await tap('Done');
  return onChange.mock.calls.flat();
}

test.each([0, 23])('a day picked at hour %i on the device’s clock is saved as that day', async (hour) => {
  expect(await pick(DateField, new Date(2027, 2, 15, hour, 10))).toEqual(['2027-03-15']);
});

test('a time is rounded to a quarter of an hour', async () => {
  expect(await pick(TimeField, new Date(2027, 2, 15, 7, 28))).toEqual(['07:30']);
});

test('a select gives back its option’s own value', async () => {
  const onChange = jest.fn();
  render(<Select label="Radius" options={[{ value: 5, label: '5 km' }]} onChange={onChange} />);
  if (Platform.OS === 'ios') await tap(/Radius/);
  fireEvent(screen.UNSAFE_getByProps({ selectedValue: '' }), 'valueChange', '5', 1);
  expect(onChange).toHaveBeenCalledWith(5);
});
