import JSZip from 'jszip';

import { COMPARTMENT_CODES, getCellOrigin } from '../district/compartmentCells';
import { type Road, ROADS } from '../district/roads';
import { listContours, listStreams } from '../district/terrain';
import { pickInteger } from '../noise';
import { writeCompartmentElements } from './compartmentLayer';
import {
  type Placemark,
  writeDocument,
  writeFolder,
  writeLine,
  writePoint,
  writeStyle,
} from './kmlWriter';

const INDEX_CONTOUR_INTERVAL_M = 100;
const PLOT_OFFSETS = [
  [0.25, 0.3],
  [0.75, 0.3],
  [0.5, 0.8],
] as const;

interface DemoLayer {
  name: string;
  isVisible: boolean;
  writeElements(): string[];
}

function writeTerrainElements(): string[] {
  const contours = listContours().map(({ elevationM, path }): Placemark => ({
    styleId: elevationM % INDEX_CONTOUR_INTERVAL_M === 0 ? 'indexContour' : 'contour',
    attributes: { 'Elevation (m)': elevationM },
    geometry: writeLine(path),
  }));
  const streams = listStreams().map(({ name, path }): Placemark => ({
    name,
    styleId: 'stream',
    attributes: { Flow: 'All year' },
    geometry: writeLine(path),
  }));
  return [
    writeStyle('contour', { color: '38406878' }),
    writeStyle('indexContour', { color: '60406878', width: 1.3 }),
    writeStyle('stream', { color: 'ffe0a548', width: 2 }),
    writeFolder('Contours', contours),
    writeFolder('Streams', streams),
  ];
}

function listRoadPlacemarks(
  roadClass: Road['roadClass'],
  attributes: Placemark['attributes'],
): Placemark[] {
  return ROADS.filter((road) => road.roadClass === roadClass).map(({ name, path }) => ({
    name,
    styleId: roadClass,
    attributes,
    geometry: writeLine(path),
  }));
}

function writeRoadElements(): string[] {
  return [
    writeStyle('main', { color: 'ff0c41c2', width: 3.5 }),
    writeStyle('skid', { color: 'ff2f6fb0', width: 2 }),
    writeFolder('Truck roads', listRoadPlacemarks('main', { Surface: 'Gravel', 'Width (m)': 5 })),
    writeFolder('Skid roads', listRoadPlacemarks('skid', { Surface: 'Earth', 'Width (m)': 3.5 })),
  ];
}

function writeSamplePlotElements(): string[] {
  const plots = COMPARTMENT_CODES.flatMap((code) => {
    const [left, top] = getCellOrigin(code);
    return PLOT_OFFSETS.map(([offsetX, offsetY], index): Placemark => ({
      name: `${code}/${index + 1}`,
      styleId: 'plot',
      attributes: { 'Area (m²)': 400, Trees: pickInteger([9, 31], code, index) },
      geometry: writePoint([left + offsetX, top + offsetY]),
    }));
  });
  return [writeStyle('plot', { color: 'ffeb6325' }), writeFolder('Inventory', plots)];
}

/** From the bottom of the map to the top. */
export const DEMO_LAYERS: readonly DemoLayer[] = [
  { name: 'Streams and contours', isVisible: true, writeElements: writeTerrainElements },
  { name: 'Compartments', isVisible: true, writeElements: writeCompartmentElements },
  { name: 'Forest roads', isVisible: true, writeElements: writeRoadElements },
  { name: 'Sample plots', isVisible: false, writeElements: writeSamplePlotElements },
];

export function createDemoKmz({ name, writeElements }: DemoLayer): Promise<Uint8Array> {
  return new JSZip()
    .file('doc.kml', writeDocument(name, writeElements()))
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
