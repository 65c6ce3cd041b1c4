import { preferencesInput } from '@cook/rules';
import { updateMe } from '../../../api';
import { Button, Notice, Sheet, Text } from '../../../components';
import { useAppForm } from '../../../forms';
import { t } from '../../../locales';
import { DaysField, HoursField, hoursOf } from '../../jobs/hours';
import { CategoryField } from '../CategoryField';

/** What suggestions follow when the hirer has no open job. */
export function PreferencesSheet({ saved, followsJob, onClose }) {
  const form = useAppForm({
    schema: preferencesInput,
    defaultValues: { category: null, weekdays: [], startTime: null, endTime: null, ...saved },
    send: (preferences) => updateMe({ preferences }),
    onSuccess: onClose,
  });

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
      <DaysField label={t('search.filters.weekdays')} {...form.field('weekdays')} />
      <HoursField label={t('search.filters.from')} {...hoursOf(form)} />
    </Sheet>
  );
}
