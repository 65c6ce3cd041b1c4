import { jobHeading } from '@cook/rules';
import { sql } from 'kysely';

/** Selects these fields of the row of `jobs` in hand, as one object. */
export const jobObject = (fields) =>
  sql`json_build_object(${sql.join(fields.flatMap((name) => [sql.lit(name), sql.ref(`jobs.${name}`)]))})`;

export const headingOfJob = jobObject(Object.keys(jobHeading.shape));
