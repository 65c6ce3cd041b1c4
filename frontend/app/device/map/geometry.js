// Flat-earth sums, which are exact enough across one city.
import { distanceKm, EARTH_RADIUS_KM } from '@cook/rules';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
// At zoom 0, Mapbox draws the equator 512 pixels long.
const EQUATOR_KM_PER_PIXEL = (360 * KM_PER_DEGREE) / 512;
const RING_CORNERS = 72;

const narrowing = (lat) => Math.cos((lat * Math.PI) / 180);

export const kmFrom = (center, { lat, lng }) => ({
  east: (lng - center.lng) * KM_PER_DEGREE * narrowing(center.lat),
  north: (lat - center.lat) * KM_PER_DEGREE,
});

export const pointAt = (center, { east, north }) => ({
  lat: center.lat + north / KM_PER_DEGREE,
  lng: center.lng + east / (KM_PER_DEGREE * narrowing(center.lat)),
});

export const toPosition = ({ lat, lng }) => [lng, lat];

export const zoomFor = (center, kmPerPixel) =>
  Math.log2((EQUATOR_KM_PER_PIXEL * narrowing(center.lat)) / kmPerPixel);

export const kmPerPixelAt = (center, zoom) => (EQUATOR_KM_PER_PIXEL * narrowing(center.lat)) / 2 ** zoom;

/** The rings as one GeoJSON shape. */
export function ringsShape(center, ringsKm) {
  const ring = (km) =>
    Array.from({ length: RING_CORNERS + 1 }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / RING_CORNERS;
      return toPosition(pointAt(center, { east: km * Math.sin(angle), north: km * Math.cos(angle) }));
    });
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'MultiLineString', coordinates: ringsKm.map(ring) },
  };
}

/** Puts pins that are under `apartKm` from an earlier one into its group, so that none hides another. */
export function groupPins(pins, apartKm) {
  const groups = [];
  for (const pin of pins) {
    const group = groups.find(([first]) => distanceKm(first, pin) < apartKm);
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}
