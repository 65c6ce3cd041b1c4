import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../components/confirm';
import { t } from '../locales';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();

  usePreventRemove(form.unsaved, async ({ data }) => {
    if (form.isSending()) return navigation.dispatch(data.action);
    const leaving = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.leave'),
      cancelLabel: t('common.discard.stay'),
      danger: true,
    });
    if (leaving) navigation.dispatch(data.action);
  });
}
