import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChipGroup, IconButton, Screen, Sheet } from '../../../components';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { pickLocation } from '../../place/pickLocation';
import { activeFilters, changeFilters, jobFromSearch, placeOf, toParams } from '../filters';
import { recentSearches } from '../recent';
import { RecentSearches, useRecentSearches } from '../RecentSearches';
import { TickBar, useTicks } from '../ticks';
import { FilterSheet } from './FilterSheet';
import { QuickChips } from './QuickChips';
import { Results } from './Results';
import { SearchBox } from './SearchBox';
import { FiltersButton, Toolbar } from './Toolbar';
import { useSearch } from './useSearch';

// A sheet would stay on top of the next screen. Asking here spares the rest a redraw on each change of screen.
const WhileFocused = ({ children }) => (useIsFocused() ? children : null);

/** Its params are the filters, `sort`, and `ask` to begin with the questions of the category's task. */
export function SearchScreen({ route, navigation }) {
  const search = useSearch({ route, navigation });
  const { filters } = search;
  const ticks = useTicks(toParams(filters));
  const recent = useRecentSearches();
  const [onMap, setOnMap] = useState(false);
  const [opened, setOpened] = useState(null);
  const asking = route.params?.ask && filters.category ? 'task' : null;
  const sheet = opened ?? asking;

  const change = (changes) => search.run(changeFilters(filters, changes));
  const post = () => goTo('JobForm', jobFromSearch(filters));

  function close() {
    setOpened(null);
    if (route.params?.ask) search.run(filters);
  }

  function apply(next) {
    search.remember(next);
    setOpened(null);
    search.run(next);
  }

  // The picker is a screen of its own. A sheet of several filters waits for it, and opens again with its draft.
  function pickPlace(draft) {
    setOpened(sheet === 'locality' ? null : sheet);
    search.run(draft);
    pickLocation(placeOf(draft, search.home), ({ locality, lat, lng }) =>
      search.run(changeFilters(draft, { locality, lat, lng })),
    );
  }

  const edit = (name) => (name === 'locality' && !filters.locality ? pickPlace(filters) : setOpened(name));

  const header = (
    <View className="pt-2">
      <View className="flex-row items-start gap-2 px-4 pb-1">
        <SearchBox
          value={filters.q}
          onSearch={(q) => change({ q })}
          onSubmit={(q) => apply(changeFilters(filters, { q }))}
        />
        {recent.length > 0 ? (
          <View className="pt-0.5">
            <IconButton
              icon="history"
              variant="tinted"
              label={t('search.recent.searches')}
              onPress={() => setOpened('recent')}
            />
          </View>
        ) : null}
        <FiltersButton
          count={activeFilters(filters).filter((name) => name !== 'q' && name !== 'radiusKm').length}
          onPress={() => setOpened('all')}
        />
      </View>
      <QuickChips filters={filters} place={search.place} onEdit={edit} onChange={change} />
      <Toolbar
        sort={search.sort}
        onMap={onMap}
        onSort={() => setOpened('sort')}
        onPost={post}
        onToggleMap={() => setOnMap(!onMap)}
      />
    </View>
  );

  function forget() {
    recentSearches.clear();
    setOpened(null);
  }

  function sortBy(id) {
    search.sortBy(id);
    setOpened(null);
  }

  return (
    <Screen scroll={false} header={header} footer={ticks.ids.length > 0 && <TickBar ticks={ticks} />}>
      <Results
        search={search}
        ticks={ticks}
        onMap={onMap}
        onChange={change}
        onEdit={setOpened}
        onPost={post}
      />

      <WhileFocused>
        <Sheet open={sheet === 'sort'} title={t('search.sort')} onClose={close}>
          <ChipGroup
            halves
            name={t('search.sort')}
            options={search.sorts.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
            value={search.sort}
            onChange={sortBy}
          />
        </Sheet>
        <Sheet open={sheet === 'recent'} title={t('search.recent.searches')} onClose={close}>
          <View className="-mx-3.5">
            <RecentSearches searches={recent} onRun={apply} />
          </View>
          <Button variant="link" label={t('search.recent.clearSearches')} onPress={forget} />
        </Sheet>
        {sheet && sheet !== 'sort' && sheet !== 'recent' ? (
          <FilterSheet
            part={sheet}
            filters={filters}
            home={search.home}
            onPickPlace={pickPlace}
            onApply={apply}
            onClose={close}
          />
        ) : null}
      </WhileFocused>
    </Screen>
  );
}
