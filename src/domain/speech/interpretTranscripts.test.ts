import { parseSpokenNumber } from '../parseSpokenNumber';
import { interpretTranscripts } from './interpretTranscripts';

function interpretNumber(...transcripts) {
  return interpretTranscripts(transcripts, (transcript) => parseSpokenNumber(transcript));
}

test('prefers the most likely transcript', () => {
  expect(interpretNumber('30', '13')).toEqual({ transcript: '30', value: 30 });
});

test('falls back to alternatives that agree', () => {
  expect(interpretNumber('tree', 'three', '3')).toEqual({ transcript: 'three', value: 3 });
});

test('rejects alternatives that disagree', () => {
  expect(interpretNumber('dirty', '30', '13')).toEqual({ transcript: 'dirty', value: null });
});

test('does not let an alternative settle an ambiguous number', () => {
  expect(interpretNumber('two five', '25')).toEqual({ transcript: 'two five', value: null });
});

test.each([
  ['minus two', 'two'],
  ['4 ft', '4'],
  ['250 mm', '250'],
  ['$2.50', '250'],
  ['tree point five', 'point five'],
])('does not shorten %j to the alternative %j', (best, alternative) => {
  expect(interpretNumber(best, alternative)).toEqual({ transcript: best, value: null });
});
