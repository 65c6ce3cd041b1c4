import { eventEstimate, rateFor } from '@cook/rules';
import { Pressable, View } from 'react-native';
import { Avatar, Checkbox, Icon, Rating, Tags, Text } from '../../components';
import { t, term } from '../../locales';
import { formatDistance, formatMoney, formatRate, formatYears, joinFacts } from '../../locales/format';

// About what fits on one line beside the photo on a narrow phone.
const TAG_LETTERS = 32;
const TAG_PADDING = 4;

function tagsOf(pro, wanted) {
  const cuisines = new Set([...pro.cuisines.filter((id) => wanted.includes(id)), ...pro.cuisines]);
  const cuisineLabels = [...cuisines].slice(0, 2).map((id) => term('cuisine', id));
  const menuLabels = pro.menuTypes.map((id) => term('menu', id));
  // A vegetarian household looks for this before anything else, so it must not be the tag that is dropped.
  const meatFree = !pro.menuTypes.includes('non_veg');
  const labels = [...cuisineLabels];
  labels.splice(meatFree ? 1 : 2, 0, ...menuLabels);
  let letters = 0;
  return labels.filter((label) => (letters += label.length + TAG_PADDING) <= TAG_LETTERS);
}

export const ratingText = ({ ratingAvg, ratingCount }) =>
  ratingCount
    ? t('search.card.rated', { stars: ratingAvg.toFixed(1), count: ratingCount })
    : t('common.unrated');

function factsOf({ pro, category, guestCount, quote }) {
  const rate = quote ?? rateFor(pro, category);
  const estimate = eventEstimate(rate, guestCount);
  const categories = (category ? [category] : pro.categories).map((id) => term('category', id)).join(', ');
  return {
    distance: pro.distanceKm == null ? null : formatDistance(pro.distanceKm),
    work: joinFacts(categories, pro.experienceYears > 0 && formatYears(pro.experienceYears)),
    rate: rate && formatRate(rate.amount, rate.unit),
    estimate: estimate && t('search.card.estimate', { amount: formatMoney(estimate) }),
  };
}

/**
 * A professional in a list, with the rate of `category`; a plate rate is also multiplied by `guestCount`.
 *
 * `quote` (`{ amount, unit }`) replaces the listed rate. `onTick` adds the compare box, which `ticked` fills.
 * Any of `cuisines` that they cook is tagged first.
 * `aside` ends the band in place of the distance. Children go under the facts, and may hold buttons.
 */
export function ProCard({
  pro,
  category,
  guestCount,
  cuisines = [],
  quote,
  aside,
  ticked,
  onTick,
  onPress,
  children,
}) {
  const facts = factsOf({ pro, category, guestCount, quote });
  const spoken = [pro.name, pro.verified && t('common.verified'), ratingText(pro), ...Object.values(facts)];

  const summary = (
    <>
      <View
        className={`min-h-11 flex-row items-center gap-2 border-b-2 border-outline bg-tint pl-3.5 ${onTick ? 'pr-12' : 'pr-3.5'}`}
      >
        <View className="flex-1 flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1}>
            {pro.name}
          </Text>
          {pro.verified ? <Icon name="verified" label={t('common.verified')} /> : null}
        </View>
        {aside ?? (
          <Text variant="small" tone="text">
            {facts.distance}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-3 px-3.5 py-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Rating average={pro.ratingAvg} count={pro.ratingCount} />
            {facts.rate ? (
              <Text variant="label">{facts.rate}</Text>
            ) : (
              <Text tone="muted">{t('search.card.noRate')}</Text>
            )}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="small">{joinFacts(facts.work, aside && facts.distance)}</Text>
            {facts.estimate ? (
              <Text variant="small" tone="text">
                {facts.estimate}
              </Text>
            ) : null}
          </View>
          <Tags labels={tagsOf(pro, cuisines)} />
        </View>
        <Avatar name={pro.name} url={pro.avatarUrl} />
      </View>
    </>
  );

  return (
    <View testID="pro-card" className="overflow-hidden rounded-result border-b border-strong bg-card">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={() => onPress()}
          className="active:opacity-70"
        >
          {summary}
        </Pressable>
      ) : (
        summary
      )}
      {/* Beside the button, not inside it, so that a screen reader reaches both. */}
      {onTick ? (
        <View className="absolute right-1 top-0">
          <Checkbox name={t('search.card.tick', { name: pro.name })} value={ticked} onChange={onTick} />
        </View>
      ) : null}
      {children ? <View className="gap-2 px-3.5 pb-3">{children}</View> : null}
    </View>
  );
}
