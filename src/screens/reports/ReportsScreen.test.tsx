import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCompartment,
  buildLogStack,
  buildShipment,
  buildStack,
} from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { getColumnCells, readSheet } from '@dev/testing/reportFixtures';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';
import { waitForExport } from '@dev/testing/waitForExport';

const STACKS = [
  buildStack({ number: 'A-1' }),
  buildStack({ number: 'A-2', species: 'Beech', volumeSter: 1.15, volumeM3: 0.748 }),
  buildLogStack({ number: 'A-3' }),
];

async function openReports(records = { stacks: STACKS }) {
  const team = await renderTeam({ records });
  await pressControl(/^Reports/);
  return team;
}

/** A tab has the same name as this option. */
function chooseShipmentsReport() {
  return runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: 'Shipments' })));
}

async function shareReport(buttonLabel) {
  await pressControl(buttonLabel);
  await waitForExport();
}

test('acceptance check 9: the shared volume summary has the totals that the app shows', async () => {
  const { services } = await openReports();
  await pressControl('Summary');
  expect(screen.getByText('2.981 m³')).toBeOnTheScreen();
  expect(screen.getByText('4.150 ster')).toBeOnTheScreen();

  await shareReport('Share Excel');

  const [file] = services.sharing.sharedFiles;
  expect(file.fileName).toMatch(/^Volume summary - .+\.xlsx$/);
  expect(file.mimeType).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  const rows = await readSheet(file.bytes);
  expect(getColumnCells(rows, 'Solid (m³)')).toEqual([0.748, 1.95, 0.283, 2.981]);
  expect(getColumnCells(rows, 'Stacked (ster)')).toEqual([1.15, 3, null, 4.15]);
});

test('shows the row count and a bar for each product', async () => {
  await openReports();

  expect(screen.getByText('3 rows')).toBeOnTheScreen();
  expect(screen.getByLabelText('Firewood: 2.698 m³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Logs: 0.283 m³')).toBeOnTheScreen();
});

test('shares a PDF offline', async () => {
  const { services } = await openReports();
  await runAndSettle(() => services.connectivity.setOnline(false));

  await shareReport('Share PDF');

  expect(services.printing.sharedPdfs).toMatchObject([{ html: expect.stringContaining('2.981') }]);
});

test('a removed member can export a shipment that was never synced', async () => {
  const { services, createDevice, owner, member, teamId } = await renderTeam({
    records: { stacks: STACKS },
    role: 'member',
  });
  await runAndSettle(() => services.connectivity.setOnline(false));
  await pressControl(/^Stack A-1,/);
  await pressControl('Add to shipment');
  await pressControl(/^New shipment/);
  await enterText('Vehicle plate', '14 DE 907');
  await enterText('Destination', 'Gerede sawmill');
  await pressControl('Save');
  await pressControl('Back');
  await (await createDevice(owner)).teamApi.removeMember(teamId, member.id);
  await runAndSettle(() => services.connectivity.setOnline(true));
  await pressControl(/^Reports/);
  await screen.findByText(/removed from/i);

  await chooseShipmentsReport();
  await shareReport('Share Excel');

  const rows = await readSheet(services.sharing.sharedFiles[0].bytes);
  expect(getColumnCells(rows, 'Plate')[0]).toBe('14 DE 907');
});

test('filters by compartment', async () => {
  const compartments = ['5', '6'].map((code) => buildCompartment({ code }));
  await openReports({
    compartments,
    stacks: compartments.map(({ id }) => buildStack({ compartmentId: id })),
  });

  await chooseOption('Compartment', '5');

  expect(screen.getByText('1 row')).toBeOnTheScreen();
});

test('filters by a preset period', async () => {
  await openReports({
    stacks: [buildStack({ createdAt: 0 }), buildStack({ createdAt: Date.now() })],
  });

  await chooseOption('Period', 'This year');

  expect(screen.getByText('1 row')).toBeOnTheScreen();
});

test('filters by custom dates', async () => {
  await openReports({
    stacks: [1, 2, 3].map((day) => buildStack({ createdAt: new Date(2025, 0, day, 12).getTime() })),
  });

  await chooseOption('Period', 'Custom dates');
  await pressControl(/^From: /);
  await enterText('Date picker', '2025-01-02');

  expect(screen.getByText('2 rows')).toBeOnTheScreen();
});

test('a report without rows gives a message and no file', async () => {
  const { services } = await openReports({});

  await shareReport('Share Excel');

  // The empty state and the toast.
  expect(screen.getAllByText('Nothing to export')).toHaveLength(2);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('a running export shows its progress instead of the buttons', async () => {
  const { services } = await openReports();
  services.printing.sharePdf = () => new Promise(() => {});

  await pressControl('Share PDF');

  expect(await screen.findByText('Printing the pages…')).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('a failed export shows its cause', async () => {
  const { services } = await openReports();
  services.sharing.shareFile = () => Promise.reject(new Error('No space left on device'));

  await shareReport('Share Excel');

  expect(screen.getByText('No space left on device')).toBeOnTheScreen();
});

test('a report that is too long for a PDF is offered as a workbook', async () => {
  const buildLoad = () => buildShipment(Array.from({ length: 450 }, () => buildStack()));
  const { services } = await openReports({ shipments: Array.from({ length: 7 }, buildLoad) });
  await chooseShipmentsReport();

  await pressControl('Share PDF');
  await shareReport('Use Excel');

  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^Shipments.*xlsx$/) },
  ]);
  expect(services.printing.sharedPdfs).toEqual([]);
});
