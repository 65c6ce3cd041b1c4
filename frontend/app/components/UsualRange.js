import { useApiQuery } from '../api/queries';
import { t, term } from '../locales';
import { formatMoney, formatRate } from '../locales/format';
import { Text } from './Text';

/** What professionals of a category usually charge near `place`. It shows nothing where too few list a rate. */
export function UsualRange({ category, place: { lat, lng } }) {
  const range = useApiQuery('/rates', { lat, lng, category }).data?.range;
  if (!range) return null;

  const high = formatRate(range.high, range.unit);
  return (
    <Text variant="small">
      {t('jobs.usualRange', {
        category: term('category', category),
        range: range.low === range.high ? high : `${formatMoney(range.low)}–${high}`,
      })}
    </Text>
  );
}
