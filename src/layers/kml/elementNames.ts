/** The elements that the importer reads, as the KML standard spells them. */
const STANDARD_NAMES =
  `kml Document Folder Placemark GroundOverlay NetworkLink ScreenOverlay PhotoOverlay
  gx:Tour name description visibility address phoneNumber TimeStamp TimeSpan when begin end
  MultiGeometry Point LineString LinearRing Polygon outerBoundaryIs innerBoundaryIs coordinates Model
  gx:MultiTrack gx:Track gx:coord Style StyleMap gx:CascadingStyle Pair key styleUrl LineStyle
  PolyStyle IconStyle color width fill outline scale Icon href Link Url Schema SimpleField
  ExtendedData Data value displayName SchemaData SimpleData LatLonBox LatLonAltBox gx:LatLonQuad
  north south east west rotation drawOrder`.split(/\s+/);

const LOCAL_NAMES = new Set(STANDARD_NAMES.map(removePrefix));
const LOCAL_NAMES_BY_LOWER_CASE = new Map(
  STANDARD_NAMES.map((name) => [name.toLowerCase(), removePrefix(name)]),
);

/**
 * Returns `qualifiedName` without its prefix, and in the standard letter case. The names of an
 * exporter's own elements keep their case, since they are attribute names.
 */
export function normalizeElementName(qualifiedName: string, parentName = 'kml'): string {
  if (LOCAL_NAMES.has(qualifiedName)) return qualifiedName;
  const isCustom = parentName === 'ExtendedData' || !LOCAL_NAMES.has(parentName);
  const standardName = LOCAL_NAMES_BY_LOWER_CASE.get(qualifiedName.toLowerCase());
  const isExtendedDataChild = standardName === 'Data' || standardName === 'SchemaData';
  return standardName && (!isCustom || isExtendedDataChild)
    ? standardName
    : removePrefix(qualifiedName);
}

function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}
