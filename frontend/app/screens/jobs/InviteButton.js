import { api } from '../../api';
import { Button, Tag, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';
import { titleOf } from './title';

/** Asks `pro` to apply for `job`, and then says so in its place. */
export function InviteButton({ job, pro, onDone, ...button }) {
  const inviting = useAction(() => api.post(`/jobs/${job.id}/invitations`, { proId: pro.id }), {
    onSuccess: () => {
      toast(t('jobs.invite.done', { name: pro.name }));
      onDone?.();
    },
  });
  if (inviting.isSuccess || job.invitedIds?.includes(pro.id))
    return <Tag icon="check" label={t('jobs.invite.sent')} />;

  return (
    <Button
      size="small"
      label={t('jobs.invite.action')}
      name={t('jobs.invite.named', { name: pro.name, job: titleOf(job) })}
      busy={inviting.isPending}
      onPress={inviting.mutate}
      {...button}
    />
  );
}
