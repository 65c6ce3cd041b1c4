import { View } from 'react-native';
import { t } from '../locales';
import { Simmer } from './Simmer';

export function Loading({ compact }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={`grow items-center justify-center ${compact ? 'py-3' : 'py-16'}`}
    >
      <Simmer size={compact ? 40 : 72} />
    </View>
  );
}
