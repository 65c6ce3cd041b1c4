import {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatRate,
  formatTimeRange,
  formatWeekdays,
} from './format';
import { setLanguage } from './index';

test('amounts are grouped the Indian way', () => {
  expect(formatRate(125000, 'month')).toBe('₹1,25,000 a month');
});

test('a date stays its day, and an instant is told in India’s time', () => {
  expect(formatLongDate('2027-03-15')).toBe('15 March 2027');
  expect(formatDateTime('2021-03-14T18:40:00Z')).toBe('Mon 15 Mar 2021, 12:10 am');
});

test('Hindi spells a month out', () => {
  setLanguage('hi');
  expect(formatDate('2027-01-07')).toBe('गुरु 7 जनवरी');
});

test.each([
  ['07:00', '09:00', '7–9 am', 'सुबह 7–9'],
  ['10:30', '14:00', '10:30 am – 2 pm', 'सुबह 10:30 – दोपहर 2'],
  ['21:00', '01:00', '9 pm – 1 am', 'रात 9 – रात 1'],
  ['09:00', '08:00', '9 am – 8 am', 'सुबह 9 – सुबह 8'],
])('%s to %s reads "%s"', (start, end, english, hindi) => {
  expect(formatTimeRange(start, end)).toBe(english);
  setLanguage('hi');
  expect(formatTimeRange(start, end)).toBe(hindi);
});

test.each([
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[0, 6], 'Sat, Sun'],
  [[5, 3, 2, 1], 'Mon–Wed, Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('weekdays %j read "%s"', (weekdays, text) => {
  expect(formatWeekdays(weekdays)).toBe(text);
});
