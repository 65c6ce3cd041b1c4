import { STEP_MINUTES } from '@cook/rules';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState } from 'react';
import { Platform } from 'react-native';
import { t, useLanguage } from '../locales';
import { formatDate, formatTime } from '../locales/format';
import { useTheme } from '../theme';
import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Android has a dialog of its own. On iOS the wheel goes in a sheet, and counts once Done is tapped. */
function SystemPicker({ title, start, onPick, onClose, ...props }) {
  const [draft, setDraft] = useState(start);
  const { scheme } = useTheme();
  const language = useLanguage();

  // Android opens its dialog again whenever a handler changes, so the first pair is kept.
  const [dialogHandlers] = useState({ onValueChange: (_event, date) => onPick(date), onDismiss: onClose });
  if (Platform.OS === 'android') return <DateTimePicker value={draft} {...dialogHandlers} {...props} />;

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onPick(draft)} />}
    >
      <DateTimePicker
        value={draft}
        onValueChange={(_event, date) => setDraft(date)}
        display="spinner"
        themeVariant={scheme}
        locale={`${language}-IN`}
        {...props}
      />
    </Sheet>
  );
}

function MomentField({ value, onChange, optional, write, picker, ...field }) {
  const [open, setOpen] = useState(false);

  function pick(date) {
    setOpen(false);
    onChange(write(date));
  }

  return (
    <PickerField {...field} onPress={() => setOpen(true)}>
      {open ? (
        <SystemPicker
          title={field.name ?? field.label}
          onPick={pick}
          onClose={() => setOpen(false)}
          {...picker}
        />
      ) : null}
      {optional && value ? (
        <Button variant="link" label={t('common.clear')} onPress={() => onChange(null)} />
      ) : null}
    </PickerField>
  );
}

/** A day, as `2027-03-15`. It is read off the device's calendar, so no time zone can shift it. */
export function DateField({ min, ...props }) {
  const start = props.value || min;
  return (
    <MomentField
      {...props}
      icon="calendar"
      text={props.value && formatDate(props.value)}
      write={(date) => format(date, 'yyyy-MM-dd')}
      picker={{
        mode: 'date',
        start: start ? parseISO(start) : new Date(),
        minimumDate: min ? parseISO(min) : undefined,
      }}
    />
  );
}

/** A time of day, as `07:30`, in steps of 15 minutes. */
export function TimeField(props) {
  return (
    <MomentField
      {...props}
      icon="clock"
      text={props.value && formatTime(props.value)}
      write={(date) => format(roundToNearestMinutes(date, { nearestTo: STEP_MINUTES }), 'HH:mm')}
      picker={{
        mode: 'time',
        start: parseISO(`2000-01-01T${props.value || '09:00'}`),
        minuteInterval: STEP_MINUTES,
      }}
    />
  );
}
