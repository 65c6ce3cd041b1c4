import { View } from 'react-native';
import { Button } from '../../../components';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';

function InviteButton({ pro }) {
  return (
    <Button
      size="small"
      label={t('search.compare.invite')}
      name={t('search.compare.inviteName', { name: pro.name })}
      onPress={() => goTo('Invite', { proId: pro.id })}
    />
  );
}

/** Under each column: chat, and either hire an applicant or invite anyone else. */
export function CompareActions({ pros }) {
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
          <InviteButton pro={pro} />
        </View>
      ))}
    </View>
  );
}
