import {
  ANY_GUESTS,
  CATEGORIES,
  CATEGORY_IDS,
  categoryForNeed,
  guestProblem,
  isEvent,
  readNumber,
} from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, CategoryPicture, ChipGroup, Sheet, Stepper, Text } from '../../../components';
import { problemText, t, term } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { toParams } from '../filters';

const NEEDS = [...new Set(CATEGORY_IDS.map((id) => CATEGORIES[id].need))];
const FIRST_GUESS = 20;

function Answer({ category }) {
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-card bg-tint p-3">
      <CategoryPicture category={category} />
      <View className="flex-1">
        <Text variant="heading">{t('search.need.answer', { category: term('category', category) })}</Text>
        <Text variant="small" tone="text">
          {term('categoryFor', category)}
        </Text>
      </View>
    </View>
  );
}

/** Leads a hirer who does not know the categories from their need to the right one. */
export function NeedHelper() {
  const [open, setOpen] = useState(false);
  const [need, setNeed] = useState(null);
  const [guests, setGuests] = useState(FIRST_GUESS);

  const event = CATEGORY_IDS.find((id) => isEvent(id) && CATEGORIES[id].need === need);
  const guestCount = event ? readNumber(guests) : null;
  const category = categoryForNeed(need, guestCount);
  const problem = event && !category && guestProblem(event, guests);

  function search() {
    setOpen(false);
    goTo('Search', toParams({ category, guestCount }));
  }

  return (
    <View className="-my-2.5">
      <Button variant="link" icon="question" label={t('search.need.open')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('search.filters.need')}
        footer={<Button label={t('search.filters.show')} disabled={!category} onPress={search} />}
      >
        <ChipGroup
          name={t('search.filters.need')}
          options={NEEDS.map((value) => ({ value, label: t(`search.need.${value}`) }))}
          value={need}
          onChange={setNeed}
        />
        {event ? (
          <Stepper
            {...ANY_GUESTS}
            step={10}
            label={t('search.filters.guestCount')}
            value={guests}
            error={problem ? problemText(problem) : undefined}
            onChange={setGuests}
          />
        ) : null}
        {category ? <Answer category={category} /> : null}
      </Sheet>
    </View>
  );
}
