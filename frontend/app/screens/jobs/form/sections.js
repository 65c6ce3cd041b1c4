import { CATEGORIES, CATEGORY_IDS, CUISINES, LIMITS } from '@cook/rules';
import { Card, ChipGroup, DetailField, GuestsField, Input, TextArea } from '../../../components';
import { t, term, termOptions } from '../../../locales';
import { LocationField } from '../../place/LocationField';
import { AmountField } from '../AmountField';
import { ComingDateField } from '../dates';
import { DaysField, HoursField, hoursOf } from '../hours';
import { proposeTitle } from '../title';
import { changeCategory, changeRecurring, startDateOf } from './draft';

function WhoCard({ form }) {
  const { category } = form.values;
  const choose = (next) => changeCategory(form, next);
  return (
    <Card icon="people" title={t('jobs.form.who')}>
      <ChipGroup
        halves
        name={t('jobs.form.who')}
        hint={term('categoryFor', category)}
        options={termOptions('category', CATEGORY_IDS)}
        value={category}
        onChange={choose}
      />
      <GuestsField category={category} onSwitch={choose} {...form.field('guestCount')} />
      {CATEGORIES[category].jobDetails.map((detail) => (
        <DetailField key={detail} detail={detail} {...form.field(detail)} />
      ))}
    </Card>
  );
}

function FoodCard({ form }) {
  return (
    <Card icon="flame" title={t('jobs.form.food')}>
      <DetailField detail="menuType" {...form.field('menuType')} />
      <ChipGroup
        multiple
        label={t('jobs.details.cuisines')}
        options={termOptions('cuisine', CUISINES)}
        shown={4}
        max={LIMITS.cuisines}
        {...form.field('cuisines')}
      />
    </Card>
  );
}

function WhenCard({ form }) {
  const { recurring, weekdays } = form.values;
  const kinds = [
    { value: true, label: t('jobs.when.weekly') },
    { value: false, label: t('jobs.when.once') },
  ];
  const placeError = ['lat', 'lng', 'locality'].map((name) => form.field(name).error).find(Boolean);

  return (
    <Card icon="calendar" title={t('jobs.form.when')}>
      <ChipGroup
        halves
        name={t('jobs.when.kind')}
        options={kinds}
        value={recurring}
        onChange={(next) => changeRecurring(form, next)}
      />
      {recurring ? (
        <DaysField
          label={t('jobs.when.days')}
          hint={weekdays.length ? undefined : t('jobs.when.noDays')}
          {...form.field('weekdays')}
        />
      ) : null}
      <ComingDateField
        label={t(recurring ? 'jobs.when.starts' : 'jobs.when.date')}
        error={form.field('startDate').error}
        value={startDateOf(form.values)}
        onChange={(date) => form.set('startDate', date ?? '')}
      />
      <HoursField {...hoursOf(form)} />
      <LocationField hint={t('jobs.form.placeHint')} {...form.field('location')} error={placeError} />
    </Card>
  );
}

function BudgetCard({ form }) {
  const { category, guestCount, location } = form.values;
  return (
    <Card icon="tag" title={t('jobs.form.pay')}>
      <AmountField
        label={t('jobs.form.budget')}
        category={category}
        guestCount={guestCount}
        place={location}
        amount={form.field('budget')}
        unit={form.field('budgetUnit')}
      />
    </Card>
  );
}

function WordsCard({ form }) {
  const proposed = proposeTitle(form.values);
  return (
    <Card icon="pencil" title={t('jobs.form.words')}>
      <Input
        label={t('jobs.form.title')}
        limit={LIMITS.title}
        placeholder={proposed}
        {...form.field('title')}
        value={form.values.title ?? proposed}
      />
      <TextArea
        label={t('jobs.form.description')}
        placeholder={t(`jobs.form.example.${form.values.category}`)}
        limit={LIMITS.description}
        {...form.field('description')}
      />
    </Card>
  );
}

export const SECTIONS = [WhoCard, FoodCard, WhenCard, BudgetCard, WordsCard];
