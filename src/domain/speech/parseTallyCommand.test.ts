import { SPECIES } from '@/constants/pickLists';

import { parseTallyCommand } from './parseTallyCommand';

test.each([
  ['pine thirty-two', 'Pine', 32],
  ['Pine, 32.', 'Pine', 32],
  ['pine-32', 'Pine', 32],
  ['black pine 41 cm', 'Black pine', 41],
  ['for 28', 'Fir', 28],
  ['oak one hundred and twenty', 'Oak', 120],
  ['thirty', null, 30],
  ['thirty point five', null, 30.5],
])('%j counts one tree', (transcript, species, diameterCm) => {
  expect(parseTallyCommand(transcript, SPECIES)).toEqual({
    type: 'countTree',
    species,
    diameterCm,
  });
});

test.each([
  ['Undo.', { type: 'undo' }],
  ['stop listening', { type: 'stop' }],
  ['spruce', { type: 'selectSpecies', species: 'Spruce' }],
])('%j is a command', (transcript, expected) => {
  expect(parseTallyCommand(transcript, SPECIES)).toEqual(expected);
});

test.each([
  'pine three two',
  'pine 32 30',
  'pine 32 fir 30',
  'ten pines',
  'bamboo thirty',
  'do not undo',
  'lunch at twelve',
])('%j counts nothing', (transcript) => {
  expect(parseTallyCommand(transcript, SPECIES)).toBeNull();
});
