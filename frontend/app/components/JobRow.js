import { t } from '../locales';
import { formatWhen } from '../locales/jobText';
import { Row } from './Row';
import { Tag } from './Tag';

/** One of the hirer's own jobs in a flush Card, with its waiting applicants. Other props go to the Row. */
export function JobRow({ job, ...props }) {
  const count = job.applicantCount;
  return (
    <Row
      title={job.title}
      subtitle={formatWhen(job)}
      trailing={count ? <Tag label={t('jobs.applicantCount', { count })} /> : undefined}
      {...props}
    />
  );
}
