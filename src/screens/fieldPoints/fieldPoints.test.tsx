import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import { MARKER_LAYER_IDS } from '@/layers/style/markerStyle';
import { getMapProps, getSourceFeatures, pressMap } from '@dev/testing/mapQueries';
import { buildMetadata, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { runAndSettle } from '@dev/testing/renderApp';
import { INSIDE_112, PLAN_FILE, renderMap } from '@dev/testing/renderMap';
import { enterText, pressControl } from '@dev/testing/userActions';

const POINT = { ...buildMetadata(), label: 'Culvert', note: 'Blocked', position: INSIDE_112 };
const MEMBER_POINT = { ...POINT, createdBy: TEST_MEMBER.id };
const PRESSED_COORDINATES = { lat: 40.7, lng: 31.7 };

async function openNewPoint() {
  const app = await renderMap();
  await runAndSettle(() => getMapProps().onLongPress(PRESSED_COORDINATES));
  return { ...app, listPoints: () => app.backend.listRecords(app.teamId, 'fieldPoints') };
}

async function openPoint(point, options) {
  const app = await renderMap({ records: { fieldPoints: [point] }, ...options });
  const hits = { [MARKER_LAYER_IDS.fieldPoints]: getSourceFeatures('field-points') };
  await pressMap({ coordinates: point.position, hits });
  return { ...app, listPoints: () => app.backend.listRecords(app.teamId, 'fieldPoints') };
}

describe('editor', () => {
  test('a new point is saved at the pressed position, with trimmed texts', async () => {
    const { listPoints } = await openNewPoint();
    await enterText('Label', ' Spring ');
    await enterText('Note', 'Dry in August\n');

    await pressControl('Save');

    const position = { ...PRESSED_COORDINATES, accuracyM: null };
    expect(listPoints()).toMatchObject([{ label: 'Spring', note: 'Dry in August', position }]);
  });

  test('saving a new point opens its details, where photos are added', async () => {
    await openNewPoint();
    await pressControl('Windthrow');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Windthrow' })).toBeVisible();
    expect(screen.getByLabelText('Add photo')).toBeVisible();
  });

  test.each([
    ['Label', '  ', 'Enter a label'],
    ['Label', 'x'.repeat(LIMITS.maxNameLength + 1), 'At most 100 characters'],
    ['Note', 'x'.repeat(LIMITS.maxNoteLength + 1), 'At most 2,000 characters'],
  ])('an invalid %s blocks saving (case %#)', async (fieldLabel, text, expectedError) => {
    const { listPoints } = await openNewPoint();
    await enterText('Label', 'Spring');
    await enterText(fieldLabel, text);

    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(listPoints()).toEqual([]);
  });

  test('a failed save is reported and keeps the form', async () => {
    const { services } = await openNewPoint();
    await enterText('Label', 'Spring');
    services.storage.writeError = new Error('Disk full');

    await pressControl('Save');

    expect(screen.getByText(/Could not save the field point/)).toBeVisible();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Spring');
  });

  test('leaving with typed text asks first', async () => {
    await openNewPoint();
    await enterText('Label', 'Spring');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('the GPS replaces the pressed position', async () => {
    const { services, listPoints } = await openNewPoint();
    await enterText('Label', 'Spring');
    await runAndSettle(() => services.location.setPosition(INSIDE_112));

    await pressControl(/^Capture position again/);
    await pressControl('Save');

    expect(listPoints()).toMatchObject([{ position: INSIDE_112 }]);
  });

  test('an edit changes the point and returns to its details', async () => {
    const { listPoints } = await openPoint(POINT);
    await pressControl('Edit');
    await enterText('Note', 'Cleared');

    await pressControl('Save');

    expect(screen.getByText('Cleared')).toBeVisible();
    expect(listPoints()).toMatchObject([{ id: POINT.id, label: 'Culvert', note: 'Cleared' }]);
  });
});

describe('details', () => {
  test('the note, position and surrounding polygon are shown', async () => {
    await openPoint(POINT, { layerFiles: [PLAN_FILE] });

    for (const text of ['Blocked', '40.60500, 31.60500', '±4 m', /^112 · /]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('Navigate opens Google Maps at the point', async () => {
    const { services } = await openPoint(POINT);

    await pressControl('Navigate');

    expect(services.linking.openedUrls).toEqual([expect.stringContaining('40.605000%2C31.605000')]);
  });

  test('a photo is attached to the point', async () => {
    const { backend, teamId } = await openPoint(POINT);

    await pressControl('Add photo');
    await pressControl('Take photo');

    expect(backend.listRecords(teamId, 'photos')).toMatchObject([
      { recordType: 'point', recordId: POINT.id },
    ]);
  });

  test('a member can neither edit nor delete a teammate’s point, and is told why', async () => {
    await openPoint(POINT, { role: 'member' });

    expect(screen.getByText(/Test Owner recorded this field point/)).toBeVisible();
    expect(screen.getByLabelText('Edit')).toBeDisabled();
    expect(screen.queryByLabelText('Delete field point')).toBeNull();
  });

  test.each(['member', 'owner'])('the %s can delete the member’s point', async (role) => {
    const { listPoints } = await openPoint(MEMBER_POINT, { role });

    await pressControl('Delete field point');
    await pressControl('Delete');

    expect(listPoints()).toMatchObject([{ deleted: true }]);
    expect(screen.getByTestId('map')).toBeVisible();
  });

  test('a point that is deleted on another device says so', async () => {
    const { backend, teamId, services } = await openPoint(POINT);
    backend.seedRecords(teamId, 'fieldPoints', [
      { ...POINT, deleted: true, updatedAt: Date.now() },
    ]);

    await runAndSettle(() => services.connectivity.setOnline(false));
    await runAndSettle(() => services.connectivity.setOnline(true));

    expect(screen.getByText('This field point was deleted')).toBeVisible();
  });
});
