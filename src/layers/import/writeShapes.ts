import type { MeasuredPath, PlacemarkGeometry } from '../kml/geometry';
import { SLICE_POSITION_COUNT } from '../kml/positions';
import type { FeatureGeometry, ShapeProperties } from '../layerTypes';
import type { Task } from '../timeSlicer';
import type { OutputFile } from './outputFile';

/**
 * Writes one GeoJSON feature per kind of geometry, separated by commas. Map styles cannot tell the
 * members of a `GeometryCollection` apart.
 */
export function* writeShapes(
  file: OutputFile,
  { polygons, lines, points }: PlacemarkGeometry,
  properties: ShapeProperties,
): Task {
  let separator = '';
  function startFeature(type: FeatureGeometry['type']): void {
    file.writeText(
      `${separator}{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"${type}","coordinates":[`,
    );
    separator = ',';
  }

  if (polygons.length > 0) {
    startFeature('MultiPolygon');
    for (let index = 0; index < polygons.length; index++) {
      file.writeText(index === 0 ? '[' : ',[');
      yield* writePaths(file, polygons[index]!);
      file.writeText(']');
    }
    file.writeText(']}}');
  }
  if (lines.length > 0) {
    startFeature('MultiLineString');
    yield* writePaths(file, lines);
    file.writeText(']}}');
  }
  if (points.length > 0) {
    startFeature('MultiPoint');
    file.writeText(`${points.map(({ positions }) => JSON.stringify(positions[0])).join(',')}]}}`);
  }
}

function* writePaths(file: OutputFile, paths: MeasuredPath[]): Task {
  for (let index = 0; index < paths.length; index++) {
    const { positions } = paths[index]!;
    file.writeText(index === 0 ? '[' : ',[');
    for (let start = 0; start < positions.length; start += SLICE_POSITION_COUNT) {
      const json = JSON.stringify(positions.slice(start, start + SLICE_POSITION_COUNT));
      file.writeText(`${start === 0 ? '' : ','}${json.slice(1, -1)}`);
      yield;
    }
    file.writeText(']');
  }
}
