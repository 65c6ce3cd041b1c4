import { memo } from 'react';
import { usePagedQuery } from '../../../api';
import { EmptyState, PagedList, useSteadyHandler } from '../../../components';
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

// Far enough ahead, in screens, that a page has arrived before a flick needs its cards.
const LOAD_AHEAD = 2;

// Drawing every card again for each page, tick or sheet would stall a slow phone, so its props stay the same.
const Result = memo(function Result({ pro, category, guestCount, cuisine, q = '', ticked, onTick, onOpen }) {
  return (
    <ProCard
      pro={pro}
      category={category}
      guestCount={guestCount}
      cuisines={[cuisine, ...cuisinesLike(q)]}
      ticked={ticked}
      onTick={() => onTick(pro.id)}
      onPress={() => onOpen(pro.id)}
    />
  );
});

function useCardRenderer(search, ticks) {
  const { category, guestCount, cuisine, q } = search.filters;
  const onTick = useSteadyHandler((id) => ticks.cardProps(id).onTick());
  const onOpen = useSteadyHandler((id) => {
    search.remember();
    goTo('ProDetail', toParams({ ...search.filters, id }));
  });

  const shared = { category, guestCount, cuisine, q, onTick, onOpen };
  return function renderCard(pro) {
    return <Result pro={pro} ticked={ticks.ids.includes(pro.id)} {...shared} />;
  };
}

/** What a search finds, as a list or on a map. The pages are read here, so the screen above rests as they load. */
export function Results({ search, ticks, onMap, onChange, onEdit, onPost }) {
  const { filters, problem, query, sort } = search;
  const pages = usePagedQuery('/search', { ...query, sort }, { enabled: !problem, staleTime: freshFor });
  const renderCard = useCardRenderer(search, ticks);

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
      onEndReachedThreshold={LOAD_AHEAD}
      empty={<NoResults query={query} filters={filters} onChange={onChange} onPost={onPost} />}
    />
  );
}
