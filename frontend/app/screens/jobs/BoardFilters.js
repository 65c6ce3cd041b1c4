import { SEARCH_RADII_KM } from '@cook/rules';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, Chip, ChipGroup, Sheet } from '../../components';
import { t, term, termOptions } from '../../locales';
import { formatDate } from '../../locales/format';
import { ComingDateField } from './dates';

export const WIDEST_KM = 50;

const kmLabel = (distance) => t('common.km', { distance });

/** The board's filters as a row of chips, with a sheet behind them. With no radius chosen, the profile's holds. */
export function BoardFilters({ profile, filters, onChange }) {
  const [open, setOpen] = useState(false);
  const { category, date, radiusKm = profile.radiusKm } = filters;
  const radii = [...new Set([...SEARCH_RADII_KM, WIDEST_KM, profile.radiusKm])].sort((a, b) => a - b);
  const set = (name) => (value) => onChange({ ...filters, [name]: value ?? undefined });
  const show = () => setOpen(true);
  const close = () => setOpen(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-1.5 px-4 pb-1"
      >
        <Chip selected label={t('jobs.board.within', { distance: radiusKm })} onPress={show} />
        <Chip
          selected={Boolean(date)}
          label={date ? formatDate(date) : t('jobs.board.anyDate')}
          onPress={show}
        />
        <Chip
          selected={Boolean(category)}
          label={category ? term('category', category) : t('jobs.board.anyWork')}
          onPress={show}
        />
      </ScrollView>
      <Sheet
        open={open}
        onClose={close}
        title={t('jobs.board.filters')}
        footer={<Button label={t('jobs.board.show')} onPress={close} />}
      >
        <ChipGroup
          label={t('jobs.board.distance')}
          options={radii.map((value) => ({ value, label: kmLabel(value) }))}
          value={radiusKm}
          onChange={set('radiusKm')}
        />
        <ChipGroup
          label={t('jobs.board.work')}
          options={[
            { value: null, label: t('jobs.board.anyWork') },
            ...termOptions('category', profile.categories),
          ]}
          value={category ?? null}
          onChange={set('category')}
        />
        <ComingDateField
          optional
          label={t('jobs.when.date')}
          placeholder={t('jobs.board.anyDate')}
          value={date}
          onChange={set('date')}
        />
      </Sheet>
    </>
  );
}
