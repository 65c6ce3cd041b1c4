import { LIMITS, statusAfterCancel } from '@cook/rules';
import { Linking, View } from 'react-native';
import { Button, Card, Stars, Text } from '../../components';
import { showFailure } from '../../forms';
import { t } from '../../locales';
import { formatDate, formatPhone } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { today } from '../jobs/dates';
import { MoveButton, question } from '../jobs/MoveButton';
import { Actions, canReopen, ChatButton, nameOf, Status } from '../jobs/parts';
import { toParams } from '../search/filters';
import { otherSide, Terms } from './Terms';

const leavingCompletes = (hire, role) => statusAfterCancel(hire, role, Date.now()) === 'completed';

/** How the hire ended, and what the other side should know of it. */
function Ending({ hire, role, person }) {
  const { status, completedAt, endedBy, endReason, review } = hire;
  const canceller = endedBy === role ? 'hires.cancelledByYou' : 'hires.cancelledBy';
  const ending =
    status === 'completed'
      ? t('hires.completedOn', { date: formatDate(completedAt) })
      : t(canceller, { name: nameOf(person) });

  return (
    <View className="gap-1">
      <Text tone="muted">{ending}</Text>
      {endReason ? <Text>{t('hires.reason', { reason: endReason })}</Text> : null}
      {review ? <Stars value={review.stars} /> : null}
      {review?.text ? <Text>{review.text}</Text> : null}
    </View>
  );
}

function Contact({ person, active }) {
  const { phone } = person;
  if (person.former) return <Text variant="small">{t('hires.former')}</Text>;
  return (
    <>
      <Actions>
        {phone ? (
          <Button
            variant="secondary"
            size="small"
            grow
            icon="device-mobile"
            label={formatPhone(phone)}
            name={t('hires.dial', { phone: formatPhone(phone) })}
            onPress={() => Linking.openURL(`tel:${phone}`).catch(showFailure)}
          />
        ) : null}
        <ChatButton person={person} grow />
      </Actions>
      {active && !phone ? <Text variant="small">{t('hires.noPhone')}</Text> : null}
    </>
  );
}

function ActiveMoves({ hire, role, name }) {
  const ending = leavingCompletes(hire, role) ? 'hires.leave' : 'hires.cancel';
  const early = { message: t('hires.complete.early', { date: formatDate(hire.startDate) }) };
  return (
    <Actions>
      <MoveButton
        kind="hire"
        move="cancel"
        item={hire}
        variant="dangerLink"
        label={t(`${ending}.action`)}
        ask={question(ending, { name }, { danger: true, reason: { limit: LIMITS.reason } })}
        done={t(`${ending}.done`)}
      />
      <MoveButton
        kind="hire"
        move="complete"
        item={hire}
        grow
        label={t('hires.complete.action')}
        ask={question('hires.complete', { name }, hire.startDate > today() && early)}
        onDone={({ id, canReview }) => canReview && goTo('Review', { id })}
      />
      {role === 'pro' && hire.jobId ? (
        <Button
          variant="link"
          label={t('jobs.applications.seeJob')}
          onPress={() => goTo('JobDetail', { id: hire.jobId })}
        />
      ) : null}
    </Actions>
  );
}

/** What a hirer can do once the hire is over. */
function NextSteps({ hire }) {
  const { id, proId, jobId, job, category, guestCount, weekdays, startTime, endTime, rate, rateUnit } = hire;
  const { lat, lng, locality } = hire.location ?? {};
  const work = {
    lat,
    lng,
    locality,
    category,
    guestCount,
    menuType: hire.menuType,
    weekdays,
    startTime,
    endTime,
  };
  const reopens = hire.status === 'cancelled' && job && canReopen({ ...job, startDate: hire.startDate });
  const sameJob = jobId ? { copyOf: jobId } : toParams({ ...work, budget: rate, budgetUnit: rateUnit });

  return (
    <>
      {hire.canReview ? (
        <Button
          size="small"
          icon="star"
          label={t('hires.review.write')}
          onPress={() => goTo('Review', { id })}
        />
      ) : null}
      {reopens ? (
        <MoveButton
          kind="job"
          move="reopen"
          item={{ ...job, id: jobId }}
          label={t('hires.reopen')}
          done={t('jobs.reopen.done')}
        />
      ) : null}
      <View className="-my-2 flex-row flex-wrap gap-x-3">
        {proId ? (
          <Button
            variant="link"
            label={t('hires.again')}
            onPress={() => goTo('Offer', toParams({ ...work, proId, rate, rateUnit }))}
          />
        ) : null}
        <Button variant="link" label={t('jobs.postAgain')} onPress={() => goTo('JobForm', sameJob)} />
        {hire.review ? (
          <Button variant="link" label={t('hires.review.yours')} onPress={() => goTo('Review', { id })} />
        ) : null}
      </View>
    </>
  );
}

export function HireCard({ hire, role }) {
  const person = otherSide(hire, role);
  const name = nameOf(person);
  const active = hire.status === 'active';

  return (
    <Card testID="hire-card" variant="result" title={name} aside={<Status onBand status={hire.status} />}>
      <Terms deal={hire} person={person} />
      {active ? null : <Ending hire={hire} role={role} person={person} />}
      <Contact person={person} active={active} />
      {active ? <ActiveMoves hire={hire} role={role} name={name} /> : null}
      {!active && role === 'hirer' ? <NextSteps hire={hire} /> : null}
    </Card>
  );
}
