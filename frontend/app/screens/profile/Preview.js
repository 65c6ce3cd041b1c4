import { CATEGORY_IDS, field, RATE_FIELDS } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api';
import { Button, Sheet } from '../../components';
import { t } from '../../locales';
import { ProCard } from '../search/ProCard';

/** The card that a hirer's search would show in each chosen category, as the form stands now. */
export function Preview({ draft, profile }) {
  const { name, avatarUrl } = useMe();
  const [open, setOpen] = useState(false);

  const typedNumbers = ['experienceYears', ...Object.values(RATE_FIELDS)];
  const numbers = typedNumbers.map((key) => [key, field.amount.safeParse(draft[key]).data]);
  const pro = { ...profile, ...draft, ...Object.fromEntries(numbers), name, avatarUrl };
  const categories = CATEGORY_IDS.filter((category) => draft.categories.includes(category));

  return (
    <>
      <Button
        variant="secondary"
        label={t('profile.preview.open')}
        disabled={categories.length === 0}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('profile.preview.title')}>
        <View className="gap-3 rounded-result bg-page p-2">
          {categories.map((category) => (
            <ProCard key={category} pro={pro} category={category} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
