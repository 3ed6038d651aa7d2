import { escape } from 'html-escaper';

import { type GridPoint, toCoordinates } from '../district/grid';

export interface Placemark {
  name?: string;
  styleId: string;
  attributes: Record<string, string | number>;
  geometry: string;
}

function writeCoordinates(points: GridPoint[]): string {
  const tuples = points.map(toCoordinates).map(({ lat, lng }) => `${lng},${lat}`);
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}

export function writePoint(point: GridPoint): string {
  return `<Point>${writeCoordinates([point])}</Point>`;
}

export function writeLine(path: GridPoint[]): string {
  return `<LineString>${writeCoordinates(path)}</LineString>`;
}

export function writePolygon(ring: GridPoint[]): string {
  const linearRing = `<LinearRing>${writeCoordinates(ring)}</LinearRing>`;
  return `<Polygon><outerBoundaryIs>${linearRing}</outerBoundaryIs></Polygon>`;
}

/** Colours are in KML's order: alpha, blue, green, red. */
export function writeStyle(
  id: string,
  style: { color: string; width?: number; fillColor?: string },
): string {
  const { color, width = 1, fillColor } = style;
  return [
    `<Style id="${id}">`,
    `<IconStyle><color>${color}</color></IconStyle>`,
    `<LineStyle><color>${color}</color><width>${width}</width></LineStyle>`,
    fillColor ? `<PolyStyle><color>${fillColor}</color></PolyStyle>` : '',
    '</Style>',
  ].join('');
}

function writePlacemark({ name, styleId, attributes, geometry }: Placemark): string {
  const dataElements = Object.entries(attributes).map(
    ([key, value]) => `<Data name="${escape(key)}"><value>${escape(String(value))}</value></Data>`,
  );
  return [
    '<Placemark>',
    name ? `<name>${escape(name)}</name>` : '',
    `<styleUrl>#${styleId}</styleUrl>`,
    `<ExtendedData>${dataElements.join('')}</ExtendedData>`,
    geometry,
    '</Placemark>\n',
  ].join('');
}

export function writeFolder(name: string, placemarks: Placemark[]): string {
  return `<Folder><name>${escape(name)}</name>\n${placemarks.map(writePlacemark).join('')}</Folder>`;
}

export function writeDocument(name: string, elements: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escape(name)}</name>`,
    ...elements,
    '</Document></kml>',
  ].join('\n');
}
