/* Places MapLibre's controls where the phone has Mapbox's. MapLibreView sets the variables. */
.maplibregl-map .maplibregl-ctrl-top-left .maplibregl-ctrl {
  margin: var(--scale-bar-top) 0 0 16px;
}

.maplibregl-map .maplibregl-ctrl-top-right .maplibregl-ctrl {
  margin: var(--compass-top) 22px 0 0;
  border-radius: 50%;
  box-shadow: 0 2px 8px rgba(15, 23, 42, 0.25);
}

.maplibregl-map .maplibregl-ctrl-group button.maplibregl-ctrl-compass {
  width: 40px;
  height: 40px;
  border-radius: 50%;
}

.maplibregl-map .maplibregl-ctrl-scale {
  border-color: #111827;
  background: rgba(255, 255, 255, 0.8);
  color: #111827;
  font:
    700 12px/18px system-ui,
    Roboto,
    sans-serif;
}
