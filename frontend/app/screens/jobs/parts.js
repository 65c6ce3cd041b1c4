// Small parts that the job and hire screens share.
import { canMove } from '@cook/rules';
import { View } from 'react-native';
import { Button, Icon, StatusPill, Tag, Text } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { today } from './dates';

const STATUS_TONES = {
  open: 'green',
  filled: 'blue',
  closed: 'grey',
  applied: 'blue',
  shortlisted: 'amber',
  hired: 'green',
  accepted: 'green',
  declined: 'grey',
  withdrawn: 'grey',
  active: 'blue',
  completed: 'green',
  cancelled: 'grey',
};

/** `onBand` keeps a green pill visible on a card's green band. */
export function Status({ status, label = t(`jobs.status.${status}`), onBand }) {
  const tone = STATUS_TONES[status];
  return <StatusPill label={label} tone={onBand && tone === 'green' ? 'plain' : tone} />;
}

/** A business goes by its name. */
export const nameOf = ({ former, businessName, name }) =>
  former ? t('common.formerUser') : (businessName ?? name);

export function Fact({ icon, children }) {
  if (!children) return null;
  return (
    <View className="flex-row gap-2">
      <View className="w-4 items-center pt-[3px]">
        <Icon name={icon} size={14} />
      </View>
      <Text grow>{children}</Text>
    </View>
  );
}

export function Actions({ children }) {
  return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
}

export function ChatButton({ person, ...button }) {
  return (
    <Button
      variant="secondary"
      size="small"
      icon="comment"
      label={t('jobs.chat')}
      name={t('jobs.chatWith', { name: nameOf(person) })}
      onPress={() => goTo('Conversation', { userId: person.id })}
      {...button}
    />
  );
}

/** The way to Hires, for a Screen's `actions`. */
export function HiresButton() {
  return (
    <View className="pr-2">
      <Button
        variant="secondary"
        size="small"
        icon="people"
        label={t('hires.title')}
        onPress={() => goTo('Hires')}
      />
    </View>
  );
}

/** How much of the job's time the professional's schedule covers, worded for the `hirer` or the `pro`. */
export function ScheduleTag({ share, reader }) {
  const [cover, tone] = share >= 1 ? ['all', 'green'] : share > 0 ? ['some', 'amber'] : ['none', 'grey'];
  return <Tag icon="clock" tone={tone} label={t(`jobs.schedule.${reader}.${cover}`)} />;
}

/** A one-off job that is over, or that someone is hired for, can only be posted again. */
export const canReopen = ({ status, recurring, startDate, hireCount }) =>
  canMove('job', 'reopen', status, 'hirer') && (recurring || (!hireCount && startDate >= today()));
