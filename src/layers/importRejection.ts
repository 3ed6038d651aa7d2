import { formatNumber } from '@/domain/format';

import { BYTES_PER_MB, IMPORT_LIMITS } from './importLimits';
import type { RejectionCode } from './layerTypes';

const SPLIT_REMEDY = 'Export a smaller area, or one layer per file, and import the parts.';
const EXPORT_REMEDY = 'Export it as KML or KMZ from Google Earth, QGIS or ArcGIS.';

const REJECTIONS = {
  fileTooLarge: [
    'sizeLimitExceeded',
    `This file is larger than ${IMPORT_LIMITS.maxFileBytes / BYTES_PER_MB} MB. Save it as KMZ, which is smaller, or export a smaller area.`,
  ],
  contentTooLarge: [
    'sizeLimitExceeded',
    `This file unpacks to more than ${IMPORT_LIMITS.maxInflatedBytes / BYTES_PER_MB} MB. ${SPLIT_REMEDY}`,
  ],
  tooManyFeatures: [
    'sizeLimitExceeded',
    `This file has more than ${formatNumber(IMPORT_LIMITS.maxFeatureCount)} shapes. ${SPLIT_REMEDY}`,
  ],
  placemarkTooLarge: [
    'sizeLimitExceeded',
    'One shape in this file is too large to read. Simplify or split it, and export the file again.',
  ],
  nestedTooDeeply: [
    'sizeLimitExceeded',
    `This file's content is nested more than ${IMPORT_LIMITS.maxNestingDepth} levels deep. Export it again with fewer folders inside folders.`,
  ],
  linkedTooDeeply: [
    'sizeLimitExceeded',
    `This file links through more than ${IMPORT_LIMITS.maxLinkDepth} files in a row. Export its shapes as one file.`,
  ],
  empty: [
    'invalidFormat',
    'This file is empty. Download it again, or ask the sender for a new copy.',
  ],
  damaged: [
    'invalidFormat',
    'This file is damaged or incomplete. Download it again, or ask the sender for a new copy.',
  ],
  encrypted: [
    'invalidFormat',
    'This file is protected with a password. Ask the sender for a copy without one.',
  ],
  unsupportedCompression: [
    'invalidFormat',
    'This archive is packed in a way that KMZ does not allow. Unpack it on a computer, and import the KML file inside.',
  ],
  notKml: ['invalidFormat', `This is not a KML or KMZ file. ${EXPORT_REMEDY}`],
  gpxFile: ['invalidFormat', `This is a GPX file, not KML. ${EXPORT_REMEDY}`],
  webPage: [
    'invalidFormat',
    'This is a web page, not a KML file. Open the link in a browser and download the file itself.',
  ],
  shapefileArchive: ['invalidFormat', `This archive holds a shapefile, not KML. ${EXPORT_REMEDY}`],
  archiveWithoutKml: ['invalidFormat', `This archive holds no KML file. ${EXPORT_REMEDY}`],
  noShapes: [
    'noGeometry',
    'This file has no points, lines or areas. Check that the layer has shapes, and export it again.',
  ],
  addressesOnly: [
    'noGeometry',
    'This file has addresses but no coordinates. Open it in Google Earth Pro, which locates them, and save it again.',
  ],
  unreadableShapes: [
    'noGeometry',
    'No shape in this file has complete, readable coordinates. Export it again from the original data.',
  ],
  missingLinkedFiles: [
    'noGeometry',
    'This file only links to other files, which did not come with it. Import those files, or ask for one KMZ that includes them.',
  ],
  projectedCoordinates: [
    'projectedCoordinates',
    "This file's coordinates are not longitude and latitude. They look like metres in a projection such as UTM. Export it again in WGS 84 (EPSG:4326).",
  ],
  coordinatesOutOfRange: [
    'projectedCoordinates',
    "This file's coordinates lie outside the globe. Export it again in WGS 84 (EPSG:4326), with longitude before latitude.",
  ],
  missingOverlayImage: [
    'missingOverlayImage',
    'This file places an image on the map, but the image is not in it. Save it as KMZ in Google Earth, which includes the image.',
  ],
  unsupportedOverlayImage: [
    'missingOverlayImage',
    "This file's map image is not a PNG or JPEG. Convert the image, and save the KMZ again.",
  ],
  remoteLinksOnly: [
    'remoteLinksOnly',
    'This file only links to data on the internet. Export the data itself: in Google My Maps, untick "Keep data up to date with network link KML".',
  ],
} as const satisfies Record<string, readonly [RejectionCode, string]>;

export type RejectionReason = keyof typeof REJECTIONS;

/** A file that cannot become a layer. `message` tells the user the cause and the remedy. */
export class ImportRejection extends Error {
  readonly code: RejectionCode;
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, options?: ErrorOptions) {
    const [code, message] = REJECTIONS[reason];
    super(message, options);
    this.name = 'ImportRejection';
    this.code = code;
    this.reason = reason;
  }
}
