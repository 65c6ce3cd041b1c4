// zustand, with a way to put every store back as it began.
const zustand = jest.requireActual('zustand');

const stores = [];

export function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
