import { CATEGORIES } from '@cook/rules';
import { View } from 'react-native';
import { detailText, Text } from '../../components';
import { t, term } from '../../locales';
import { formatDate, formatRate, formatWhere, joinFacts } from '../../locales/format';
import { formatWhen, formatWork } from '../../locales/jobText';
import { estimateText } from './AmountField';
import { Fact } from './parts';

/** What, when, where and for how much. */
export function JobFacts({ job }) {
  const { budget, budgetUnit } = job;
  return (
    <View className="gap-1.5">
      <Fact icon="briefcase">{formatWork(job)}</Fact>
      <Fact icon="calendar">
        {joinFacts(formatWhen(job), job.recurring && t('jobs.startsOn', { date: formatDate(job.startDate) }))}
      </Fact>
      <Fact icon="location">{formatWhere(job)}</Fact>
      <Fact icon="tag">
        {budget
          ? joinFacts(formatRate(budget, budgetUnit), estimateText(budget, budgetUnit, job.guestCount))
          : t('jobs.noBudget')}
      </Fact>
    </View>
  );
}

/** The details that the hirer filled in, each as `[label, text]`. */
export function detailsOf(job) {
  const texts = {
    ...Object.fromEntries(
      [...CATEGORIES[job.category].jobDetails, 'menuType'].map((detail) => [
        detail,
        detailText(detail, job[detail]),
      ]),
    ),
    cuisines: job.cuisines.map((cuisine) => term('cuisine', cuisine)).join(', '),
  };
  return Object.entries(texts)
    .filter(([, text]) => text)
    .map(([detail, text]) => [t(`jobs.details.${detail}`), text]);
}

export function JobDetails({ job }) {
  return (
    <>
      {job.description ? <Text>{job.description}</Text> : null}
      {detailsOf(job).map(([label, text]) => (
        <View key={label} className="flex-row gap-3">
          <View className="w-32">
            <Text tone="muted">{label}</Text>
          </View>
          <Text variant="label" grow>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}
