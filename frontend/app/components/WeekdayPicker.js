import { formatWeekday, WEEK_FROM_MONDAY } from '../locales/format';
import { ChipGroup } from './ChipGroup';

/** Weekdays as chips, Monday first. The value is an array in which 0 is Sunday, or one day if `multiple` is false. */
export function WeekdayPicker({ multiple = true, ...props }) {
  const options = WEEK_FROM_MONDAY.map((weekday) => ({ value: weekday, label: formatWeekday(weekday) }));
  return <ChipGroup options={options} multiple={multiple} {...props} />;
}
