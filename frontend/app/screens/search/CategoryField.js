import { CATEGORY_IDS } from '@cook/rules';
import { ChipGroup } from '../../components';
import { t, termOptions } from '../../locales';

/** One category, or none for any. */
export function CategoryField(field) {
  return (
    <ChipGroup
      optional
      halves
      label={t('search.filters.category')}
      options={termOptions('category', CATEGORY_IDS)}
      {...field}
    />
  );
}
