import { canMove } from '@cook/rules';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { useHireApplicant } from '../../jobs/useHireApplicant';
import { toParams } from '../filters';

function HireButton({ job, applicant }) {
  const { hire, busy } = useHireApplicant(job);
  if (!canMove('application', 'hire', applicant.status, 'hirer')) {
    return (
      <View className="min-h-11 justify-center">
        <Text variant="label" center>
          {t(`jobs.status.${applicant.status}`)}
        </Text>
      </View>
    );
  }
  return (
    <Button
      size="small"
      label={t('search.compare.hire')}
      name={t('search.compare.hireName', { name: applicant.pro.name })}
      busy={busy}
      onPress={() => hire(applicant)}
    />
  );
}

function InviteButton({ pro, wanted }) {
  return (
    <Button
      size="small"
      label={t('search.compare.invite')}
      name={t('search.compare.inviteName', { name: pro.name })}
      onPress={() => goTo('Invite', toParams({ ...wanted, proId: pro.id }))}
    />
  );
}

/** Under each column: chat, and either hire an applicant or invite anyone else. */
export function CompareActions({ pros, need: { job, applications, category, filters } }) {
  return (
    <View className="flex-row gap-2">
      {pros.map((pro) => (
        <View key={pro.id} className="flex-1 gap-1.5">
          <Button
            size="small"
            variant="secondary"
            label={t('search.pro.chat')}
            name={t('search.compare.chatName', { name: pro.name })}
            onPress={() => goTo('Conversation', { userId: pro.id })}
          />
          {applications?.[pro.id] ? (
            <HireButton job={job} applicant={applications[pro.id]} />
          ) : (
            <InviteButton pro={pro} wanted={{ ...filters, category }} />
          )}
        </View>
      ))}
    </View>
  );
}
