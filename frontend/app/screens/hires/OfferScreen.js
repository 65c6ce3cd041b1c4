import {
  CATEGORY_IDS,
  guestProblem,
  isEvent,
  LIMITS,
  offerFields,
  offerInput,
  rateFor,
  readNumber,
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
import { readFields } from '../jobs/form/draft';
import { LoadedScreen } from '../jobs/LoadedScreen';
import { whyNotFit } from '../jobs/misfitText';

/** A link's params may hold the terms of an earlier hire, or what a search asked for. */
function startingTerms(pro, params) {
  const { category, ...given } = readFields(offerFields, { startDate: params.date, ...params });
  return { ...given, category: pro.categories.includes(category) ? category : pro.categories[0] };
}

// Only an event's menu is asked for, so one left over from an event stays behind.
const withoutStrayMenu = (offer) => (isEvent(offer.category) ? offer : { ...offer, menuType: null });

function OfferForm({ pro, params, onSent }) {
  const { location } = useMe();
  const form = useAppForm({
    schema: offerInput,
    defaultValues: startingTerms(pro, params),
    prepare: withoutStrayMenu,
    send: (offer) => api.post('/offers', offer),
    onSuccess: () => {
      toast(t('hires.offer.sent', { name: pro.name }));
      onSent();
    },
  });
  useLeaveGuard(form);

  const { category, guestCount, menuType } = form.values;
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
        <ComingDateField
          label={t(isEvent(category) ? 'jobs.when.date' : 'jobs.when.starts')}
          {...form.field('startDate')}
        />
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
