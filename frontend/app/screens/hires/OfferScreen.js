import {
  CATEGORY_IDS,
  guestProblem,
  isEvent,
  LIMITS,
  MEAL_PRESETS,
  offerFields,
  offerInput,
  rateFor,
  readNumber,
  TIME_PRESETS,
} from '@cook/rules';
import { api, useApiQuery, useMe } from '../../api';
import {
  Button,
  Card,
  ChipGroup,
  DetailField,
  GuestsField,
  needsSwitch,
  Notice,
  Screen,
  Text,
  TextArea,
  toast,
} from '../../components';
import { useAppForm, useLeaveGuard } from '../../forms';
import { t, termOptions } from '../../locales';
import { formatRate } from '../../locales/format';
import { AmountField } from '../jobs/AmountField';
import { ComingDateField } from '../jobs/dates';
import { readFields, startDateOf } from '../jobs/form/draft';
import { DaysField, HoursField, hoursOf, MONDAY_TO_SATURDAY } from '../jobs/hours';
import { LoadedScreen } from '../jobs/LoadedScreen';
import { whyNotFit } from '../jobs/misfitText';
import { LocationField } from '../place/LocationField';
import { jobFromSearch, placeOf, readFilters } from '../search/filters';

/** A link's params may hold the terms of an earlier hire, or what a search asked for. */
function startingTerms(pro, params, home) {
  const search = readFilters(params);
  const mealTime = search.meals?.length === 1 && TIME_PRESETS[MEAL_PRESETS[search.meals[0]]];
  const { category, ...given } = readFields(offerFields, {
    ...jobFromSearch(search),
    ...mealTime,
    ...params,
  });
  return {
    weekdays: MONDAY_TO_SATURDAY,
    startDate: null,
    ...given,
    location: placeOf(search, home),
    category: pro.categories.includes(category) ? category : pro.categories[0],
  };
}

/** An event has a menu and one date; regular work has days, and starts tomorrow unless told otherwise. */
function offerFrom(draft) {
  const recurring = !isEvent(draft.category);
  const unasked = recurring ? { menuType: null } : { weekdays: [] };
  return { ...draft, ...unasked, startDate: startDateOf({ ...draft, recurring }) || null };
}

function OfferForm({ pro, params, onSent }) {
  const me = useMe();
  const form = useAppForm({
    schema: offerInput,
    defaultValues: startingTerms(pro, params, me.location),
    prepare: offerFrom,
    send: (offer) => api.post('/offers', offer),
    onSuccess: () => {
      toast(t('hires.offer.sent', { name: pro.name }));
      onSent();
    },
  });
  useLeaveGuard(form);

  const { category, guestCount, menuType, location } = form.values;
  const guests = guestProblem(category, guestCount) ? null : readNumber(guestCount);
  const why = whyNotFit(pro, { category, guestCount: guests, menuType });
  const listed = rateFor(pro, category);
  const categories = CATEGORY_IDS.filter((id) => id === category || pro.categories.includes(id));

  return (
    <Screen
      title={t('hires.offer.title')}
      footer={
        <Button
          label={t('hires.offer.send')}
          disabled={Boolean(why) || needsSwitch(category, guestCount)}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Text>{t('hires.offer.about', { name: pro.name })}</Text>
      <Card icon="briefcase" title={t('hires.offer.work')}>
        <ChipGroup
          name={t('hires.offer.work')}
          options={termOptions('category', categories)}
          {...form.field('category')}
        />
        <GuestsField
          category={category}
          onSwitch={(next) => form.set('category', next)}
          {...form.field('guestCount')}
        />
        {isEvent(category) ? <DetailField detail="menuType" {...form.field('menuType')} /> : null}
        {why ? <Notice text={why} /> : null}
        {isEvent(category) ? null : (
          <DaysField
            label={t('jobs.when.days')}
            hint={form.values.weekdays.length ? undefined : t('hires.offer.noDays')}
            {...form.field('weekdays')}
          />
        )}
        <ComingDateField
          label={t(isEvent(category) ? 'jobs.when.date' : 'jobs.when.starts')}
          error={form.field('startDate').error}
          value={offerFrom(form.values).startDate}
          onChange={(date) => form.set('startDate', date ?? '')}
        />
        <HoursField {...hoursOf(form)} />
        <LocationField hint={t('hires.offer.placeHint')} {...form.field('location')} />
      </Card>
      <Card icon="tag" title={t('jobs.form.pay')}>
        <AmountField
          label={t('hires.offer.rate')}
          hint={listed && t('hires.offer.listed', { rate: formatRate(listed.amount, listed.unit) })}
          category={category}
          guestCount={guestCount}
          place={location}
          amount={form.field('rate')}
          unit={form.field('rateUnit')}
        />
        <TextArea
          label={t('jobs.detail.note')}
          placeholder={t('hires.offer.noteExample')}
          limit={LIMITS.note}
          {...form.field('note')}
        />
      </Card>
    </Screen>
  );
}

export function OfferScreen({ route: { params }, navigation }) {
  return (
    <LoadedScreen title={t('hires.offer.title')} query={useApiQuery(`/pros/${params.proId}`)}>
      {(pro) => <OfferForm pro={pro} params={params} onSent={() => navigation.popTo('Hires')} />}
    </LoadedScreen>
  );
}
