import { View } from 'react-native';
import { Card, CategoryPicture, Text } from '../../components';
import { formatRate, joinFacts, placeName } from '../../locales/format';
import { formatWhen, formatWork } from '../../locales/jobText';
import { titleOf } from './title';

/** A job in a list. `where` is its line on place, and `children` are tags. It is one button if it has `onPress`. */
export function JobCard({ job, where = placeName(job.locality), aside, onPress, children }) {
  return (
    <Card testID="job-card" variant="result" title={titleOf(job)} aside={aside} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label">{formatWhen(job)}</Text>
            {job.budget ? <Text variant="label">{formatRate(job.budget, job.budgetUnit)}</Text> : null}
          </View>
          <Text variant="small">{joinFacts(formatWork(job), where)}</Text>
        </View>
        <CategoryPicture category={job.category} size={32} />
      </View>
      {children}
    </Card>
  );
}

export function TagRow({ children }) {
  return <View className="flex-row flex-wrap gap-1">{children}</View>;
}
