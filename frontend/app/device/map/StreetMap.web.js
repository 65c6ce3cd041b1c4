// The web map of @rnmapbox/maps ignores presses, so browsers use mapbox-gl directly.
import 'mapbox-gl/dist/mapbox-gl.css';
import { Map as MapboxMap, Marker } from 'mapbox-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../../theme';
import { ringsShape, toPosition } from './geometry';
import { streetStyle } from './streetStyle';

function styleWithRings(theme, center, ringsKm) {
  const style = streetStyle(theme);
  const paint = { 'line-color': theme.colors.outline, 'line-width': 2 };
  return {
    ...style,
    sources: { ...style.sources, rings: { type: 'geojson', data: ringsShape(center, ringsKm) } },
    layers: [...style.layers, { id: 'rings', type: 'line', source: 'rings', paint }],
  };
}

function Mark({ map, point: { lat, lng }, pressable, children }) {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // Mapbox names every marker "Map marker"; what is inside has its own name.
    element.removeAttribute('aria-label');
    if (!pressable) element.classList.add('!pointer-events-none');
    return () => marker.remove();
  }, [map, element, lat, lng, pressable]);

  return createPortal(children, element);
}

export default function StreetMap({ token, center, zoom, ringsKm, marks, onPress, onZoom, onLoad, onFail }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const style = JSON.stringify(styleWithRings(useTheme(), center, ringsKm));

  const press = useEffectEvent(({ lngLat: { lat, lng }, originalEvent }) => {
    if (!originalEvent.target.closest('.mapboxgl-marker')) onPress?.({ lat, lng });
  });
  const fail = useEffectEvent(() => onFail());

  const createMap = useEffectEvent(() => {
    const created = new MapboxMap({
      container: container.current,
      accessToken: token,
      style: JSON.parse(style),
      center: toPosition(center),
      zoom,
      worldview: 'IN',
      performanceMetricsCollection: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.on('click', press).on('error', fail);
    created.on('zoomend', () => onZoom(created.getZoom()));
    created.once('load', () => {
      setMap(created);
      onLoad();
    });
    return created;
  });

  useEffect(() => {
    const created = createMap();
    const resizing = new ResizeObserver(() => created.resize());
    resizing.observe(container.current);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(JSON.parse(style));
  }, [map, style]);

  useEffect(() => {
    map?.easeTo({ center: [center.lng, center.lat], zoom });
  }, [map, center.lat, center.lng, zoom]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map
        ? marks.map(({ key, content, ...mark }) => (
            <Mark key={key} map={map} {...mark}>
              {content}
            </Mark>
          ))
        : null}
    </>
  );
}
