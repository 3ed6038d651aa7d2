import JSZip from 'jszip';

export const POINT = '<Point><coordinates>32.1,40.1</coordinates></Point>';
export const LINE = '<LineString><coordinates>32.1,40.1 32.2,40.2</coordinates></LineString>';

export function buildKml(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function buildPlacemark(name: string, body = POINT): string {
  return `<Placemark><name>${name}</name>${body}</Placemark>`;
}

export function buildFolder(name: string, body: string): string {
  return `<Folder><name>${name}</name>${body}</Folder>`;
}

export function buildRing(coordinates: string): string {
  return `<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
}

export function buildPolygon(outerCoordinates: string, ...holeCoordinates: string[]): string {
  const holes = holeCoordinates.map(
    (hole) => `<innerBoundaryIs>${buildRing(hole)}</innerBoundaryIs>`,
  );
  return `<Polygon><outerBoundaryIs>${buildRing(outerCoordinates)}</outerBoundaryIs>${holes.join('')}</Polygon>`;
}

/** Returns the coordinate text of a square whose side is `size` degrees. */
export function buildSquare(west: number, south: number, size: number): string {
  const [east, north] = [west + size, south + size];
  return `${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`;
}

export function buildExtendedData(values: Record<string, string>): string {
  const data = Object.entries(values).map(
    ([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`,
  );
  return `<ExtendedData>${data.join('')}</ExtendedData>`;
}

export function buildKmz(
  entries: Record<string, string | Uint8Array>,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) zip.file(path, Buffer.from(content));
  return zip.generateAsync({ type: 'uint8array', compression });
}
