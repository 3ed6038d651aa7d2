export const SPECIES = [
  'Pine',
  'Black pine',
  'Scots pine',
  'Turkish pine',
  'Fir',
  'Spruce',
  'Cedar',
  'Larch',
  'Douglas fir',
  'Juniper',
  'Beech',
  'Oak',
  'Hornbeam',
  'Chestnut',
  'Alder',
  'Ash',
  'Birch',
  'Maple',
  'Lime',
  'Poplar',
] as const;

export const MATERIAL_TYPES = ['With bark', 'Debarked', 'Split'] as const;

export const QUALITY_CLASSES = ['I', 'II', 'III'] as const;
