import { indexFeatures, searchFeatures } from './featureSearch';

function searchNames(names, searchText) {
  const index = indexFeatures(names.map((name, id) => ({ id, name })));
  return searchFeatures(index, searchText).map(({ name }) => name);
}

test('features are in natural order, the unnamed last', () => {
  expect(searchNames(['', '10', 'Лес', '9'], '')).toEqual(['9', '10', 'Лес', '']);
});

test('an exact match comes before names that contain it', () => {
  expect(searchNames(['1-12', '112', '12', '7'], ' 12 ')).toEqual(['12', '1-12', '112']);
});

test('search ignores case and the Turkish dotted and dotless i', () => {
  expect(searchNames(['Işıklı', 'Karadere'], 'işikli')).toEqual(['Işıklı']);
});
