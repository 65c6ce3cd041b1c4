import { View } from 'react-native';
import { Button } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

export function LegalLinks() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      <Button variant="link" label={t('auth.terms')} onPress={() => goTo('Terms')} />
      <Button variant="link" label={t('auth.privacy')} onPress={() => goTo('Privacy')} />
    </View>
  );
}
