import {
  COMPARTMENT_CODES,
  getCellOrigin,
  getCompartmentBoundary,
} from '../district/compartmentCells';
import { ROW_COUNT } from '../district/grid';
import { WORKED_COMPARTMENTS } from '../district/workedCompartments';
import { pickInteger, pickItem } from '../noise';
import { type Placemark, writeFolder, writePolygon, writeStyle } from './kmlWriter';

const BOUNDARY_STYLE = { color: 'ff3d8015', width: 2 };

interface Stand {
  /** In the notation of Turkish management plans: species, stage and closure. */
  type: string;
  species: string;
  ageClass: string;
  styleId: string;
}

const STANDS: readonly [Stand, ...Stand[]] = [
  { type: 'Çkd2', species: 'Black pine', ageClass: 'V', styleId: 'mature' },
  { type: 'Çscd3', species: 'Scots pine', ageClass: 'IV', styleId: 'mature' },
  { type: 'GKnd3', species: 'Fir', ageClass: 'VI', styleId: 'old' },
  { type: 'KnMbc3', species: 'Beech', ageClass: 'III', styleId: 'young' },
  { type: 'ÇsGbc2', species: 'Scots pine', ageClass: 'II', styleId: 'young' },
];

function createPlacemark(code: number): Placemark {
  const worked = WORKED_COMPARTMENTS.find((compartment) => compartment.code === code);
  const stand =
    STANDS.find(({ species }) => worked?.species.includes(species)) ?? pickItem(STANDS, code);
  const yearsUntilCut = worked ? 0 : pickInteger([1, 9], code, 1);
  return {
    name: String(code),
    styleId: stand.styleId,
    attributes: {
      'Stand type': stand.type,
      'Age class': stand.ageClass,
      'Planned cut': new Date().getFullYear() + yearsUntilCut,
      'Main species': stand.species,
      'Slope (%)': pickInteger([12, 48], code, 2),
    },
    geometry: writePolygon(getCompartmentBoundary(code)),
  };
}

function isInNorthBlock(code: number): boolean {
  return getCellOrigin(code)[1] < ROW_COUNT / 2;
}

export function writeCompartmentElements(): string[] {
  return [
    writeStyle('young', { ...BOUNDARY_STYLE, fillColor: '1460b070' }),
    writeStyle('mature', { ...BOUNDARY_STYLE, fillColor: '2a50a050' }),
    writeStyle('old', { ...BOUNDARY_STYLE, fillColor: '38408830' }),
    writeFolder('North block', COMPARTMENT_CODES.filter(isInNorthBlock).map(createPlacemark)),
    writeFolder(
      'South block',
      COMPARTMENT_CODES.filter((code) => !isInNorthBlock(code)).map(createPlacemark),
    ),
  ];
}
