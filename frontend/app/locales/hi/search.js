export default {
  card: {
    rated: { one: '%{stars} स्टार, 1 रिव्यू', other: '%{stars} स्टार, %{count} रिव्यू' },
    estimate: 'लगभग %{amount}',
    noRate: 'रेट पूछें',
    tick: '%{name} की तुलना करें',
  },
  ticks: {
    count: '%{max} में से %{ticked} चुने',
    full: 'एक बार में %{max} की तुलना हो सकती है। पहले किसी एक को हटाएँ।',
  },
  compare: { title: 'तुलना' },
};
