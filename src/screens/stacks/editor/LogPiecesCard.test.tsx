import { fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import { buildLogStack } from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

async function startLogStack() {
  await renderTeam();
  await pressControl('New stack');
  await pressControl('Logs');
  await enterText('Length', '4');
}

async function addPiece(diameterCm) {
  await enterText('Mid-diameter', diameterCm);
  await pressControl('Add piece');
}

test('acceptance check 2: a log of 4 m × 30 cm shows 0.283 m³', async () => {
  await startLogStack();
  await addPiece('30');

  // Once in the piece's row, and once as the stack's volume.
  expect(screen.getAllByText('0.283 m³')).toHaveLength(2);
});

test('the next piece starts with the previous length and an empty diameter', async () => {
  await startLogStack();
  await addPiece('30');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Mid-diameter')).toHaveDisplayValue('');
  expect(screen.queryByText('Required')).toBeNull();
});

test('saves a piece that was typed but not added', async () => {
  await startLogStack();
  await enterText('Stack number', 'L-1');
  await chooseOption('Compartment', '5');
  await addPiece('30');
  await enterText('Mid-diameter', '20');
  await pressControl('Save');

  expect(screen.getByLabelText('Stack L-1, Logs · 5, 0.409 m³')).toBeOnTheScreen();
});

test('refuses a diameter under 5 cm', async () => {
  await startLogStack();
  await addPiece('4');

  expect(screen.getByText('At least 5 cm')).toBeOnTheScreen();
  expect(screen.getByText('0 pieces')).toBeOnTheScreen();
});

test('corrects an added piece', async () => {
  await startLogStack();
  await addPiece('30');
  await pressControl(/^Edit piece 1,/);
  await runAndSettle(() => fireEvent.changeText(screen.getByDisplayValue('30'), '20'));
  await pressControl('Update piece');

  expect(screen.getByText('4 m × 20 cm')).toBeOnTheScreen();
});

test('removes an added piece', async () => {
  await startLogStack();
  await addPiece('30');
  await addPiece('20');
  await pressControl(/^Edit piece 1,/);
  await pressControl('Remove piece');

  expect(screen.getAllByText(/^4 m × /).map(({ children }) => children[0])).toEqual([
    '4 m × 20 cm',
  ]);
});

test('names the piece limit of a full stack', async () => {
  const pieces = Array(LIMITS.maxPiecesPerStack).fill(buildLogStack().pieces[0]);
  await renderTeam({ records: { stacks: [buildLogStack({ pieces })] } });
  await pressControl(/^Stack A-1,/);
  await pressControl('Edit');

  expect(screen.getByText(/^A stack holds at most 2,000 pieces/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add piece')).toBeDisabled();
});

test('closing a changed piece asks before the change is lost', async () => {
  await startLogStack();
  await addPiece('30');
  await pressControl(/^Edit piece 1,/);
  await runAndSettle(() => fireEvent.changeText(screen.getByDisplayValue('30'), '20'));
  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
