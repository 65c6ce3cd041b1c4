import { overlapShare, TIME_PRESETS, weekOf } from '@cook/rules';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { t, term } from '../../../locales';
import { formatTimeRange, formatWeekday, formatWeekdays, WEEK_FROM_MONDAY } from '../../../locales/format';

function blockFor(share) {
  if (share === 1) return 'border-fill bg-fill';
  return share > 0 ? 'border-fill bg-accent' : 'border-page bg-page';
}

function GridRow({ label, children }) {
  return (
    <View className="flex-row items-center">
      <View className="w-16">
        <Text variant="small" maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The week at a glance. Screen readers skip it, as the exact hours follow in words. */
function Grid({ week }) {
  const rows = Object.entries(TIME_PRESETS)
    .map(([preset, times]) => ({
      preset,
      shares: WEEK_FROM_MONDAY.map((weekday) => overlapShare(week, [weekOf([{ weekday, ...times }])])),
    }))
    .filter(({ shares }) => shares.some((share) => share > 0));

  return (
    <View aria-hidden className="gap-1">
      <GridRow>
        {WEEK_FROM_MONDAY.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            grow
            center
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </GridRow>
      {rows.map(({ preset, shares }) => (
        <GridRow key={preset} label={term('time', preset)}>
          {shares.map((share, day) => (
            <View key={day} className={`mx-0.5 h-[18px] flex-1 rounded-md border ${blockFor(share)}`} />
          ))}
        </GridRow>
      ))}
    </View>
  );
}

/** "Mon–Sat, 6–10 am", once for each set of hours. */
function hoursInWords(availability) {
  const daysByHours = new Map();
  for (const { weekday, startTime, endTime } of [...availability].sort((a, b) =>
    a.startTime.localeCompare(b.startTime),
  )) {
    const hours = startTime === endTime ? t('search.pro.allDay') : formatTimeRange(startTime, endTime);
    daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), weekday]);
  }
  return [...daysByHours].map(([hours, days]) => `${formatWeekdays(days)}, ${hours}`);
}

export function ScheduleGrid({ availability }) {
  return (
    <Card icon="calendar" title={t('search.facts.days')}>
      {availability.length === 0 ? (
        <Text tone="muted">{t('search.pro.noSchedule')}</Text>
      ) : (
        <>
          <Grid week={weekOf(availability)} />
          <View>
            {hoursInWords(availability).map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
