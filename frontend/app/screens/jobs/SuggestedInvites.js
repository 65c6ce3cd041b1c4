import { View } from 'react-native';
import { useApiQuery } from '../../api';
import { Avatar, Card, Row } from '../../components';
import { t } from '../../locales';
import { formatDistance, joinFacts } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { ratingText } from '../search/ProCard';
import { InviteButton } from './InviteButton';

const SHOWN = 5;

/** Professionals who suit the job and have not applied. It is an extra, so it shows nothing until it has some. */
export function SuggestedInvites({ job, applicants }) {
  const suggested = useApiQuery('/suggestions', { jobId: job.id }).data?.items ?? [];
  const pros = suggested.filter(({ id }) => !applicants.some(({ proId }) => proId === id)).slice(0, SHOWN);
  if (pros.length === 0) return null;

  return (
    <View className="pt-3">
      <Card flush icon="light-bulb" title={t('jobs.applicants.suggested')}>
        {pros.map((pro, index) => (
          <View
            key={pro.id}
            className={`flex-row items-center pr-3.5 ${index > 0 ? 'border-t border-accent' : ''}`}
          >
            <View className="flex-1">
              <Row
                leading={<Avatar size="small" name={pro.name} url={pro.avatarUrl} />}
                title={pro.name}
                subtitle={joinFacts(ratingText(pro), formatDistance(pro.distanceKm))}
                trailing={false}
                onPress={() => goTo('ProDetail', { id: pro.id })}
              />
            </View>
            <InviteButton variant="secondary" job={job} pro={pro} />
          </View>
        ))}
      </Card>
    </View>
  );
}
