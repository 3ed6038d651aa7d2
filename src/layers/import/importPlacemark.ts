import { IMPORT_LIMITS } from '../importLimits';
import { toPlainLine } from '../kml/description';
import { readGeometry, type PlacemarkGeometry } from '../kml/geometry';
import { readPlacemarkDetails } from '../kml/placemarkDetails';
import { getChildText, isMarkedHidden, type XmlElement } from '../kml/xmlElement';
import type { FeatureKind } from '../layerTypes';
import type { Task } from '../timeSlicer';
import type { ElementLocation, ImportContext } from './importContext';

export function* importPlacemark(
  context: ImportContext,
  placemark: XmlElement,
  location: ElementLocation,
): Task {
  const { notices, styleUsage } = context;
  const name = yield* toPlainLine(getChildText(placemark, 'name'));
  const geometry = yield* readGeometry(placemark);
  for (const problem of geometry.problems) notices.addNotice(problem, name);

  const kind = getMainKind(geometry);
  if (kind === null) {
    if (geometry.problems.length === 0 && placemark.name === 'Placemark') {
      notices.addNotice(getChildText(placemark, 'address') ? 'addressOnly' : 'noCoordinates', name);
    }
    return;
  }

  const details = yield* readPlacemarkDetails(placemark, name, context.schemaTitles);
  notices.addNotice('descriptionImage', name, details.imageCount);
  const description = details.description.slice(0, IMPORT_LIMITS.maxDescriptionLength);
  if (description.length < details.description.length) notices.addNotice('longDescription', name);

  const style = context.styles.getStyleIndex(location.styleScope, placemark);
  (styleUsage[style] ??= { polygon: 0, line: 0, point: 0 })[kind]++;
  const folder = context.folders.addItem(location.folder, isMarkedHidden(placemark));
  const { attributes } = details;
  yield* context.features.writeFeature({
    name,
    kind,
    geometry,
    attributes,
    description,
    folder,
    style,
  });
}

function getMainKind({ polygons, lines, points }: PlacemarkGeometry): FeatureKind | null {
  if (polygons.length > 0) return 'polygon';
  if (lines.length > 0) return 'line';
  return points.length > 0 ? 'point' : null;
}
