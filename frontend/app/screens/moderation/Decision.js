import { LIMITS } from '@cook/rules';
import { api } from '../../api';
import { Button, confirm, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

const MOVES = {
  approve: { variant: 'primary' },
  reject: { variant: 'secondary', needsReason: true },
  dismiss: { variant: 'secondary' },
  remove: { variant: 'secondary', danger: true },
  suspend: { variant: 'danger', danger: true, needsReason: true },
  reinstate: { variant: 'secondary' },
};

/** A button that says what `move` does to the person `name`, asks, and then posts it under `path`. */
export function Decision({ move, path, name, effect = t(`moderation.effects.${move}`, { name }) }) {
  const { variant, danger, needsReason } = MOVES[move];
  const label = t(`moderation.moves.${move}`);
  const action = useAction((body) => api.post(`/moderation/${path}/${move}`, body), {
    onSuccess: () => toast(t('moderation.done')),
  });

  async function ask() {
    // A reason that could not be sent is offered again.
    const initial = action.isError ? action.variables.reason : '';
    const reason = needsReason && { label: t('moderation.reason'), limit: LIMITS.reason, initial };
    const answer = await confirm({ title: label, message: effect, confirmLabel: label, danger, reason });
    if (answer) action.mutate({ reason: answer.reason });
  }

  return <Button grow size="small" variant={variant} label={label} busy={action.isPending} onPress={ask} />;
}
