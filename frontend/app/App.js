import './theme/tailwind.css';
import { Navigation } from './navigation/Navigation';
import { AppProviders } from './providers';

export function App() {
  return (
    <AppProviders>
      <Navigation />
    </AppProviders>
  );
}
