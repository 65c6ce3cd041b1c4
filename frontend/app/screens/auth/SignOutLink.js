import { signOut } from '../../api';
import { Button } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

export function SignOutLink() {
  const action = useAction(signOut);
  return <Button variant="link" label={t('auth.signOut')} busy={action.isPending} onPress={action.mutate} />;
}
