import { field, LIMITS, validate } from '@cook/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { Input } from '../../../components';
import { problemText, t } from '../../../locales';

const PAUSE_MS = 350;
const searchWords = field.optional(field.text(LIMITS.name));

/** The name or cuisine box. It searches after a pause in the typing, and at once on Enter. */
export function SearchBox({ value = null, onSearch, onSubmit }) {
  const [typed, setTyped] = useState(value);
  const { data: words, problems } = validate(searchWords, typed);

  // A tile, a chip or a recent search can change the words from outside.
  const [shownFor, setShownFor] = useState(value);
  if (value !== shownFor) {
    setShownFor(value);
    if (value !== words) setTyped(value);
  }

  const search = useEffectEvent(onSearch);
  const pending = !problems && words !== value;
  useEffect(() => {
    if (!pending) return undefined;
    const timer = setTimeout(() => search(words), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pending, words]);

  return (
    <Input
      grow
      icon="search"
      name={t('search.box')}
      placeholder={t('search.box')}
      value={typed}
      error={problems && problemText(problems._)}
      onChange={setTyped}
      onSubmitEditing={() => problems || onSubmit(words)}
      enterKeyHint="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
    />
  );
}
