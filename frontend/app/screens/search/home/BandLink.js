import { Button } from '../../../components';

/** A link at the end of a card's band. A screen reader hears the card's `title` with it. */
export function BandLink({ title, label, onPress }) {
  return <Button variant="link" label={label} name={`${label}: ${title}`} onPress={onPress} />;
}
