import { useState } from 'react';
import { Card, Input, Notice, Text } from '../../components';
import { t } from '../../locales';
import { useSettled } from '../place/useSettled';
import { Decision } from './Decision';
import { Queue } from './Queue';
import { standingOf, titleOf } from './wording';

function Person({ item: user }) {
  const name = titleOf(user);
  return (
    <Card icon="person" title={name} testID="person">
      <Text>{standingOf(user)}</Text>
      {user.suspendedAt ? <Notice tone="red" icon="stop" text={user.suspensionReason} /> : null}
      <Decision move={user.suspendedAt ? 'reinstate' : 'suspend'} path={`users/${user.id}`} name={name} />
    </Card>
  );
}

export function PeopleScreen() {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const searchBox = (
    <Input
      icon="search"
      name={t('moderation.find')}
      placeholder={t('moderation.find')}
      hint={t('moderation.findHint')}
      autoCapitalize="none"
      autoCorrect={false}
      value={typed}
      onChange={setTyped}
    />
  );
  return (
    <Queue
      name="people"
      path="/moderation/users"
      params={{ q }}
      header={searchBox}
      empty={q ? t('moderation.noMatch') : undefined}
      Item={Person}
    />
  );
}
