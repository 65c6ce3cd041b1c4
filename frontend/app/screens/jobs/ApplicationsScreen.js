import { OPEN_APPLICATION } from '@cook/rules';
import { View } from 'react-native';
import { usePagedQuery } from '../../api';
import { useWaitingOffers } from '../../api/jobs';
import { Button, Card, EmptyState, PagedList, Screen, Text } from '../../components';
import { t, term } from '../../locales';
import { formatRate, joinFacts, placeName } from '../../locales/format';
import { formatWhen } from '../../locales/jobText';
import { goTo } from '../../navigation/goTo';
import { outcomeOf, WithdrawButton } from './application';
import { OffersNotice } from './OffersNotice';
import { Actions, ChatButton, HiresButton, nameOf, Status } from './parts';
import { titleOf } from './title';

function OwnApplication({ application }) {
  const { job, status, quotedRate, quotedUnit } = application;
  return (
    <Card
      testID="application-card"
      variant="result"
      title={job ? titleOf(job) : term('category', application.category)}
      aside={<Status onBand status={status} />}
    >
      <View className="gap-0.5">
        <Text variant="label">{outcomeOf(application)}</Text>
        <Text variant="small">
          {job
            ? joinFacts(nameOf(job.hirer), placeName(job.locality), formatWhen(job))
            : t('jobs.applications.jobGone')}
        </Text>
        {quotedRate ? (
          <Text variant="small">
            {t('jobs.applications.quoted', { rate: formatRate(quotedRate, quotedUnit) })}
          </Text>
        ) : null}
      </View>
      <Actions>
        <WithdrawButton application={application} variant="link" />
        {job && OPEN_APPLICATION.includes(status) ? <ChatButton person={job.hirer} grow /> : null}
        {job ? (
          <Button
            variant="secondary"
            size="small"
            grow
            label={t('jobs.applications.seeJob')}
            onPress={() => goTo('JobDetail', { id: job.id })}
          />
        ) : null}
        {status === 'hired' ? (
          <Button size="small" grow label={t('jobs.seeHire')} onPress={() => goTo('Hires')} />
        ) : null}
      </Actions>
    </Card>
  );
}

export function ApplicationsScreen() {
  const applications = usePagedQuery('/applications');
  const offers = useWaitingOffers();

  return (
    <Screen title={t('jobs.applications.title')} actions={<HiresButton />} scroll={false}>
      <PagedList
        query={applications}
        header={offers.length > 0 && <OffersNotice count={offers.length} />}
        renderItem={(application) => <OwnApplication key={application.id} application={application} />}
        empty={
          <EmptyState
            icon="paper-airplane"
            title={t('jobs.applications.empty')}
            message={t('jobs.applications.emptyHint')}
            action={{ label: t('jobs.applications.find'), onPress: () => goTo('Board') }}
          />
        }
      />
    </Screen>
  );
}
