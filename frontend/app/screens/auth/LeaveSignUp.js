import { View } from 'react-native';
import { Button } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { SignOutLink } from './SignOutLink';

/** Someone who never finishes signing up has an account too, and no Settings to leave it from. */
export function LeaveSignUp() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      <SignOutLink />
      <Button variant="dangerLink" label={t('account.data.delete')} onPress={() => goTo('DeleteAccount')} />
    </View>
  );
}
