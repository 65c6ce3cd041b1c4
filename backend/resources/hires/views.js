import { hiredJob, sharesPhone } from '@cook/rules';
import { sql } from 'kysely';
import { newestFirst } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { jobObject } from '../jobs/heading.js';
import { otherRole, otherSide, ownSide } from '../moves.js';
import { presentLocation } from '../offers/location.js';
import { personAt, presentPerson } from '../people/people.js';

const selectOwnHires = (ctx) =>
  ctx.db
    .selectFrom('hires')
    .selectAll()
    .select([
      personAt('hires.hirerId').as('hirer'),
      personAt('hires.proId').as('pro'),
      sql`(select phone from users where id = ${sql.ref(`hires.${otherSide(ctx)}`)})`.as('otherPhone'),
      sql`(select ${jobObject(Object.keys(hiredJob.shape))}
           from jobs where id = job_id and deleted_at is null)`.as('job'),
      sql`(select json_build_object('menuType', menu_type, 'note', note, 'lat', lat, 'lng', lng, 'locality', locality)
           from offers where id = offer_id)`.as('offer'),
      sql`(select json_build_object('id', id, 'stars', stars, 'text', text, 'createdAt', created_at)
           from reviews where hire_id = hires.id)`.as('review'),
    ])
    .where(ownSide(ctx), '=', ctx.user.id);

/** Once the other side has gone, only the bare record is left: category, dates, status and stars. */
function present(ctx, row) {
  const other = row[otherRole(ctx)];
  const [hirer, pro] = [presentPerson(row.hirer), presentPerson(row.pro)];
  const offer = other && row.offer;
  const hire = {
    ...row,
    hirer,
    pro,
    hirerId: hirer.id,
    proId: pro.id,
    job: row.hirer && row.job,
    jobId: row.hirer && row.job && row.jobId,
    location: offer && presentLocation(ctx, offer),
    menuType: offer?.menuType ?? null,
    note: offer?.note ?? null,
    endReason: other && row.endReason,
    review: row.hirer && row.review,
    canReview: ctx.user.role === 'hirer' && row.status === 'completed' && !row.reviewed && Boolean(other),
  };
  if (other && row.otherPhone && sharesPhone(row, ctx.now())) hire[otherRole(ctx)].phone = row.otherPhone;
  return hire;
}

export const readHire = async (ctx, id) =>
  present(ctx, await selectOwnHires(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export const listHires = (ctx, page) =>
  newestFirst(selectOwnHires(ctx), 'seq', page, (row) => present(ctx, row));
