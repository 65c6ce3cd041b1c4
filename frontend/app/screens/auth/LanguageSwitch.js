import { View } from 'react-native';
import { ChipGroup } from '../../components';
import { APP_LANGUAGES, setLanguage, t, useLanguage } from '../../locales';

export function LanguageSwitch() {
  return (
    <View className="items-end">
      <ChipGroup
        name={t('auth.language')}
        options={APP_LANGUAGES}
        value={useLanguage()}
        onChange={setLanguage}
      />
    </View>
  );
}
