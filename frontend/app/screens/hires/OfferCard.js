import { Card, StatusPill, Text } from '../../components';
import { t } from '../../locales';
import { MoveButton, question } from '../jobs/MoveButton';
import { Actions, ChatButton, nameOf } from '../jobs/parts';
import { otherSide, Terms } from './Terms';

/** An offer that waits for the professional's answer. */
export function OfferCard({ offer, role }) {
  const person = otherSide(offer, role);
  const name = nameOf(person);
  const move = (action, options) => ({
    kind: 'offer',
    item: offer,
    move: action,
    label: t(`hires.offer.${action}.action`),
    ask: question(`hires.offer.${action}`, { name }, options),
    done: t(`hires.offer.${action}.done`),
  });

  return (
    <Card
      testID="offer-card"
      variant="result"
      title={name}
      aside={<StatusPill tone="amber" label={t(`hires.offer.pill.${role}`)} />}
    >
      <Terms deal={offer} person={person} />
      {offer.note ? <Text>{offer.note}</Text> : null}
      <Actions>
        <MoveButton variant="link" {...move('decline', { danger: true })} />
        <MoveButton variant="link" {...move('withdraw', { danger: true })} />
        <ChatButton person={person} grow />
        <MoveButton grow {...move('accept')} />
      </Actions>
    </Card>
  );
}
