import { canMove } from '@cook/rules';
import { api, useMe } from '../../api';
import { Button, confirm, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

/** The question before a move, from the `title`, `message` and `confirm` strings under `key`. */
export const question = (key, values, options) => ({
  title: t(`${key}.title`, values),
  message: t(`${key}.message`, values),
  confirmLabel: t(`${key}.confirm`, values),
  cancelLabel: t('jobs.notNow'),
  ...options,
});

/**
 * Makes one of the rules' moves on a job, application, offer or hire, and shows only when the user may.
 * `ask` is a question to put first, and `done` the toast after. Other props go to the Button.
 */
export function MoveButton({ kind, move, item, ask, done, onDone, ...button }) {
  const { role } = useMe();
  const path = `/${kind}s/${item.id}`;
  const action = useAction(
    (body) => (move === 'delete' ? api.delete(path) : api.post(`${path}/${move}`, body)),
    {
      onSuccess: (reply) => {
        if (done) toast(done);
        onDone?.(reply);
      },
    },
  );
  if (!canMove(kind, move, item.status, role)) return null;

  async function press() {
    // A reason that could not be sent is offered again.
    const reason = ask?.reason && { ...ask.reason, initial: action.variables?.reason };
    const answer = ask ? await confirm({ ...ask, reason }) : true;
    if (answer) action.mutate(reason && answer);
  }

  return <Button size="small" busy={action.isPending} onPress={press} {...button} />;
}
