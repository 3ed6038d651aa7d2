import fc from 'fast-check';

import { getDiameterClass, listDiameterClasses } from './diameterClasses';

test.each([
  [30.9, 2, 30],
  [31, 2, 32],
  [29.9, 4, 28],
  [30, 4, 32],
])('%p cm with a step of %p is in class %p', (diameterCm, classStepCm, expected) => {
  expect(getDiameterClass(diameterCm, classStepCm)).toBe(expected);
});

test('every valid diameter has a listed class', () => {
  const diameter = fc.double({ min: 5, max: 200, noNaN: true });
  fc.assert(
    fc.property(diameter, fc.constantFrom(2, 4), (diameterCm, classStepCm) => {
      expect(listDiameterClasses(classStepCm)).toContain(getDiameterClass(diameterCm, classStepCm));
    }),
    { seed: 5 },
  );
});
