// Our own style over Mapbox's street tiles. It draws no borders, and names places by India's worldview.
// The native SDK has no worldview setting in its React Native wrapper, so a stock style would not do.
const GROUNDS = {
  light: { water: '#bfdbfe', building: '#eeeacb', road: '#ffffff', mainRoad: '#fde68a' },
  dark: { water: '#1e3a5f', building: '#323536', road: '#474b4d', mainRoad: '#6b6446' },
};

const MAIN_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const SIDE_ROADS = ['tertiary', 'street', 'street_limited', 'service'];
const INDIA_WORLDVIEW = ['any', ['==', ['get', 'worldview'], 'all'], ['in', 'IN', ['get', 'worldview']]];

const ofClass = (classes) => ['match', ['get', 'class'], classes, true, false];
const layer = (id, type, tileLayer, rest) => ({
  id,
  type,
  source: 'streets',
  'source-layer': tileLayer,
  ...rest,
});

const roads = (id, classes, color, width) =>
  layer(id, 'line', 'road', {
    filter: ofClass(classes),
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 8, 0.5, 18, width],
    },
  });

export function streetStyle({ scheme, colors }) {
  const ground = GROUNDS[scheme];
  const names = (id, tileLayer, { filter, minzoom = 0, ...layout }) =>
    layer(id, 'symbol', tileLayer, {
      filter,
      minzoom,
      layout: {
        'text-field': ['coalesce', ['get', 'name_en'], ['get', 'name']],
        'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
        'text-size': 12,
        ...layout,
      },
      paint: { 'text-color': colors.muted, 'text-halo-color': colors.page, 'text-halo-width': 1.5 },
    });

  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.page } },
      layer('parks', 'fill', 'landuse', {
        filter: ofClass(['park', 'grass']),
        paint: { 'fill-color': colors.tint },
      }),
      layer('water', 'fill', 'water', { paint: { 'fill-color': ground.water } }),
      layer('buildings', 'fill', 'building', { paint: { 'fill-color': ground.building } }),
      roads('side-roads', SIDE_ROADS, ground.road, 16),
      roads('main-roads', MAIN_ROADS, ground.mainRoad, 28),
      names('road-names', 'road', {
        filter: ofClass([...MAIN_ROADS, ...SIDE_ROADS]),
        'symbol-placement': 'line',
      }),
      names('landmarks', 'poi_label', { filter: ['<=', ['get', 'filterrank'], 2], minzoom: 14 }),
      names('place-names', 'place_label', {
        filter: ['all', ofClass(['settlement', 'settlement_subdivision']), INDIA_WORLDVIEW],
        'symbol-sort-key': ['get', 'symbolrank'],
        'text-size': 14,
      }),
    ],
  };
}
