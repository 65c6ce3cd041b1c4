import { memo } from 'react';
import { usePagedQuery } from '../../../api';
import { EmptyState, PagedList } from '../../../components';
import { problemText, t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { toParams } from '../filters';
import { ProCard } from '../ProCard';
import { cuisinesLike } from './typedWords';
import { NoResults } from './NoResults';
import { ResultsMap } from './ResultsMap';

const LONG_LIST = { pages: 2, freshMs: 5 * 60_000 };

// Refreshing asks for every loaded page again, so a long list is left alone while its profiles are opened.
const freshFor = ({ state }) => (state.data?.pages.length > LONG_LIST.pages ? LONG_LIST.freshMs : 0);

// Drawing every card again as each page arrives would stall the scroll on a slow phone.
const Result = memo(function Result({ pro, search, ticks }) {
  const { category, guestCount, cuisine, q = '' } = search.filters;

  function openProfile() {
    search.remember();
    goTo('ProDetail', toParams({ ...search.filters, id: pro.id }));
  }

  return (
    <ProCard
      pro={pro}
      category={category}
      guestCount={guestCount}
      cuisines={[cuisine, ...cuisinesLike(q)]}
      onPress={openProfile}
      {...ticks.cardProps(pro.id)}
    />
  );
});

/** What a search finds, as a list or on a map. The pages are read here, so the screen above rests as they load. */
export function Results({ search, ticks, onMap, onChange, onEdit, onPost }) {
  const { filters, problem, query, sort } = search;
  const pages = usePagedQuery('/search', { ...query, sort }, { enabled: !problem, staleTime: freshFor });
  const renderCard = (pro) => <Result pro={pro} search={search} ticks={ticks} />;

  if (problem) {
    const action = { label: t('search.changeGuests'), onPress: () => onEdit('guestCount') };
    return <EmptyState icon="people" title={problemText(problem)} action={action} />;
  }
  // With nothing to pin, the list's empty state is used, as it scrolls.
  if (onMap && pages.data?.items.length > 0) {
    return (
      <ResultsMap pages={pages} center={search.place} radiusKm={filters.radiusKm} renderCard={renderCard} />
    );
  }
  return (
    <PagedList
      // A new search starts at its top.
      key={JSON.stringify([query, sort])}
      testID="results"
      query={pages}
      renderItem={renderCard}
      empty={<NoResults query={query} filters={filters} onChange={onChange} onPost={onPost} />}
    />
  );
}
