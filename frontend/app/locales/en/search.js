export default {
  card: {
    rated: { one: '%{stars} stars, 1 review', other: '%{stars} stars, %{count} reviews' },
    estimate: 'About %{amount}',
    noRate: 'Rate on request',
    tick: 'Compare %{name}',
  },
  ticks: {
    count: '%{ticked} of %{max} ticked',
    full: 'You can compare %{max} at a time. Untick one first.',
  },
  compare: { title: 'Compare' },
};
