import { dateAfter, istDate, weekdayOf } from '@cook/rules';
import { ChipGroup, DateField } from '../../components';
import { t } from '../../locales';
import { formatWeekday } from '../../locales/format';

export const today = () => istDate(Date.now());

const WEEKEND = [6, 0];

function quickDates() {
  const [first, second, ...later] = Array.from({ length: 9 }, (_, days) => dateAfter(today(), days));
  return [
    { value: first, label: t('common.today') },
    { value: second, label: t('jobs.when.tomorrow') },
    ...later
      .filter((date) => WEEKEND.includes(weekdayOf(date)))
      .map((value) => ({ value, label: `${formatWeekday(weekdayOf(value))} ${Number(value.slice(8))}` })),
  ];
}

/** A day from today on, with chips for today, tomorrow and the coming weekend. */
export function ComingDateField({ optional, ...field }) {
  return (
    <>
      <DateField min={today()} optional={optional} {...field} />
      <ChipGroup
        name={t('jobs.when.quickDates')}
        optional={optional}
        options={quickDates()}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
