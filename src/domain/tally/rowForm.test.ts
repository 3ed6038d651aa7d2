import { parseRowForm, ROW_FORM_SCHEMA } from './rowForm';

test.each([
  [
    { count: '0', heightM: '' },
    { count: 0, heightM: null },
  ],
  [
    { count: ' 12 ', heightM: '21,5' },
    { count: 12, heightM: 21.5 },
  ],
])('accepts %j', (form, expected) => {
  expect(ROW_FORM_SCHEMA.isValidSync(form)).toBe(true);
  expect(parseRowForm(form)).toEqual(expected);
});

test.each(['', '-1', '2.5', '1,000', '1e3', '100000'])('refuses the count %j', (count) => {
  expect(ROW_FORM_SCHEMA.isValidSync({ count, heightM: '' })).toBe(false);
});

test.each(['0', '101', 'tall'])('refuses the height %j', (heightM) => {
  expect(ROW_FORM_SCHEMA.isValidSync({ count: '1', heightM })).toBe(false);
});
