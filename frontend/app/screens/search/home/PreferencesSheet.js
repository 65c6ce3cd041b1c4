import { preferencesInput } from '@cook/rules';
import { updateMe } from '../../../api';
import { Button, Notice, Sheet, Text, WeekdayPicker } from '../../../components';
import { useAppForm } from '../../../forms';
import { t } from '../../../locales';
import { CategoryField } from '../CategoryField';
import { TimeOfDayField } from '../TimeOfDayField';

/** What suggestions follow when the hirer has no open job. */
export function PreferencesSheet({ saved, followsJob, onClose }) {
  const form = useAppForm({
    schema: preferencesInput,
    defaultValues: { category: null, weekdays: [], startTime: null, endTime: null, ...saved },
    send: (preferences) => updateMe({ preferences }),
    onSuccess: onClose,
  });

  function setTime({ startTime, endTime }) {
    form.set('startTime', startTime);
    form.set('endTime', endTime);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('search.preferences.title')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      {followsJob ? (
        <Notice tone="green" text={t('search.preferences.jobFirst')} />
      ) : (
        <Text tone="muted">{t('search.preferences.why')}</Text>
      )}
      <CategoryField {...form.field('category')} />
      <WeekdayPicker label={t('search.filters.weekdays')} {...form.field('weekdays')} />
      <TimeOfDayField startTime={form.values.startTime} endTime={form.values.endTime} onChange={setTime} />
    </Sheet>
  );
}
