import { getBounds } from '../bounds';
import type { LayerOverlay, LngLat } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { parseCoordinates } from './coordinates';
import { findRangeProblem, type GeometryProblem } from './geometry';
import { findChild, getChildNumber, getChildText, type XmlElement } from './xmlElement';

/** A box that crosses the antimeridian continues past 180 degrees. */
const MAX_OVERLAY_LONGITUDE = 360;

type Corners = LayerOverlay['corners'];

interface GroundOverlay {
  href: string;
  corners: Corners;
  opacity: number;
  drawOrder: number;
}

/** Returns the overlay, or why it cannot be positioned. */
export function* readGroundOverlay(
  element: XmlElement,
): Task<GroundOverlay | GeometryProblem | 'unpositionedImage'> {
  const quad = findChild(element, 'LatLonQuad');
  const corners = quad ? yield* readQuadCorners(quad) : readBoxCorners(element);
  if (corners === null) return 'unpositionedImage';
  const alpha = /^#?([\da-f]{2})[\da-f]{6}$/i.exec(getChildText(element, 'color'))?.[1] ?? 'ff';
  return (
    findRangeProblem(getBounds(corners), MAX_OVERLAY_LONGITUDE) ?? {
      href: getChildText(findChild(element, 'Icon'), 'href'),
      corners,
      opacity: parseInt(alpha, 16) / 255,
      drawOrder: getChildNumber(element, 'drawOrder') || 0,
    }
  );
}

/** KML lists the corners counter-clockwise from the image's bottom left. */
function* readQuadCorners(quad: XmlElement): Task<Corners | null> {
  const positions = yield* parseCoordinates(getChildText(quad, 'coordinates'));
  if (positions === null || positions.length < 4) return null;
  return [positions[3]!, positions[2]!, positions[1]!, positions[0]!];
}

function readBoxCorners(overlay: XmlElement): Corners | null {
  const box = findChild(overlay, 'LatLonBox') ?? findChild(overlay, 'LatLonAltBox');
  const west = getChildNumber(box, 'west');
  const east = getChildNumber(box, 'east');
  const south = getChildNumber(box, 'south');
  const north = getChildNumber(box, 'north');
  if (!Number.isFinite(west + east + south + north) || west === east || south === north) {
    return null;
  }

  const crossesAntimeridian = west - east > 180;
  const unwrappedEast = crossesAntimeridian ? east + 360 : east;
  const center: LngLat = [(west + unwrappedEast) / 2, (south + north) / 2];
  const halfWidth = Math.abs(unwrappedEast - west) / 2;
  const halfHeight = Math.abs(north - south) / 2;
  const angle = ((getChildNumber(box, 'rotation') || 0) * Math.PI) / 180;
  return [
    rotateOffset(center, -halfWidth, halfHeight, angle),
    rotateOffset(center, halfWidth, halfHeight, angle),
    rotateOffset(center, halfWidth, -halfHeight, angle),
    rotateOffset(center, -halfWidth, -halfHeight, angle),
  ];
}

/**
 * Rotates counter-clockwise on the ground. togeojson rotates in degrees, which shears the image,
 * because a degree of longitude is shorter than a degree of latitude.
 */
function rotateOffset(center: LngLat, lngOffset: number, latOffset: number, angle: number): LngLat {
  const lngScale = Math.cos((center[1] * Math.PI) / 180);
  return [
    center[0] + lngOffset * Math.cos(angle) - (latOffset * Math.sin(angle)) / lngScale,
    center[1] + lngOffset * lngScale * Math.sin(angle) + latOffset * Math.cos(angle),
  ];
}
