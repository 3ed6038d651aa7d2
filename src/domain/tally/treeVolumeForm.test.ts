import {
  applyTreeVolumeForm,
  createTreeVolumeForm,
  validateTreeVolumeForm,
} from './treeVolumeForm';

const initialForm = createTreeVolumeForm({ 8: 0.0245, 30: 0.6 });

test('shows at least 3 decimals and drops none', () => {
  expect(initialForm).toMatchObject({ 8: '0.0245', 30: '0.600', 32: '' });
});

test('a blank class is valid, and any other text must be a volume', () => {
  expect(validateTreeVolumeForm({ 28: ' ', 30: '0,6', 32: '101' })).toEqual({
    32: 'At most 100 m³',
  });
});

test('clearing a class removes its factor', () => {
  expect(applyTreeVolumeForm({ 30: 0.6 }, { ...initialForm, 30: '' }, initialForm)).toEqual({});
});

test('keeps a value that was synced while the form was open', () => {
  expect(applyTreeVolumeForm({ 30: 0.65 }, { ...initialForm, 32: '0.7' }, initialForm)).toEqual({
    30: 0.65,
    32: 0.7,
  });
});
