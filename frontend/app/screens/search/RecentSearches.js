import { Row } from '../../components';
import { describeSearch, readFilters } from './filters';
import { recentSearches } from './recent';

/** The recent searches as filters. Two can come to the same thing once their dates have passed. */
export function useRecentSearches() {
  const searches = recentSearches.useItems().map((params) => readFilters(JSON.parse(params)));
  return [...new Map(searches.map((filters) => [describeSearch(filters), filters])).values()];
}

export function RecentSearches({ searches, onRun }) {
  return searches.map((filters, index) => (
    <Row
      key={describeSearch(filters)}
      icon="history"
      title={describeSearch(filters)}
      label={describeSearch(filters)}
      divider={index > 0}
      onPress={() => onRun(filters)}
    />
  ));
}
