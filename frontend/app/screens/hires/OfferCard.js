import { Card, StatusPill } from '../../components';
import { t } from '../../locales';
import { MoveButton, question } from '../jobs/MoveButton';
import { Actions, ChatButton, nameOf, Status } from '../jobs/parts';
import { otherSide, Terms } from './Terms';

/** An offer, with its answers while it waits for one. */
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
      aside={
        offer.status === 'open' ? (
          <StatusPill tone="amber" label={t(`hires.offer.pill.${role}`)} />
        ) : (
          <Status onBand status={offer.status} />
        )
      }
    >
      <Terms deal={offer} person={person} />
      <Actions>
        <MoveButton variant="link" {...move('decline', { danger: true })} />
        <MoveButton variant="link" {...move('withdraw', { danger: true })} />
        <ChatButton person={person} grow />
        <MoveButton grow {...move('accept')} />
      </Actions>
    </Card>
  );
}
