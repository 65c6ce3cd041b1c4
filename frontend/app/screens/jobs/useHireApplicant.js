import { api } from '../../api';
import { confirm, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';
import { formatRate } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { question } from './MoveButton';

function hireQuestion(job, { pro, quotedRate, quotedUnit }) {
  const [amount, unit] = quotedRate ? [quotedRate, quotedUnit] : [job.budget, job.budgetUnit];
  const sentences = [
    amount && t('jobs.hire.rate', { rate: formatRate(amount, unit) }),
    t('jobs.hire.message'),
    !job.recurring && job.applicantCount > 1 && t('jobs.hire.othersDeclined'),
  ];
  return question('jobs.hire', { name: pro.name }, { message: sentences.filter(Boolean).join(' ') });
}

/** Hires one of the job's applicants after asking, and opens Hires. A recurring job stays open unless the hirer closes it. */
export function useHireApplicant(job) {
  const closing = useAction(() => api.post(`/jobs/${job.id}/close`));

  const hiring = useAction(({ id }) => api.post(`/applications/${id}/hire`), {
    onSuccess: async (_hire, { pro: { name } }) => {
      const ask = question('jobs.hire.close', { name }, { cancelLabel: t('jobs.hire.close.keep') });
      if (job.recurring && (await confirm(ask))) closing.mutate();
      toast(t('jobs.hire.done', { name }));
      goTo('Hires');
    },
  });

  async function hire(applicant) {
    if (await confirm(hireQuestion(job, applicant))) hiring.mutate(applicant);
  }

  return { hire, busy: hiring.isPending };
}
