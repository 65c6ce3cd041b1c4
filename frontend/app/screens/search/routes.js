import { CompareScreen } from './compare/CompareScreen';
import { ProDetailScreen } from './detail/ProDetailScreen';
import { FavouritesScreen } from './FavouritesScreen';
import { HomeScreen } from './home/HomeScreen';
import { SearchScreen } from './results/SearchScreen';

export default [
  {
    name: 'Home',
    component: HomeScreen,
    path: 'home',
    audience: ['hirer'],
    tab: { icon: 'home', label: 'search.home.tab', order: 10 },
  },
  {
    name: 'Search',
    component: SearchScreen,
    path: 'search',
    audience: ['hirer'],
    tab: { icon: 'search', label: 'search.tab', order: 20 },
  },
  { name: 'Compare', component: CompareScreen, path: 'compare', audience: ['hirer'] },
  { name: 'Favourites', component: FavouritesScreen, path: 'favourites', audience: ['hirer'] },
  {
    name: 'ProDetail',
    component: ProDetailScreen,
    path: 'pros/:id',
    audience: ['hirer', 'pro', 'moderator'],
  },
];
