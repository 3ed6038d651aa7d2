import type { TestServices } from './createTestServices';
import type { SeedRecords } from './createTestTeam';
import { TEST_COMPARTMENT } from './recordBuilders';
import { renderTeam, runAndSettle } from './renderApp';
import { pressControl } from './userActions';

interface TallyTabOptions {
  records?: SeedRecords;
  role?: 'owner' | 'member';
  speech?: Partial<TestServices['speech']>;
}

/** Opens the Tally tab of a team whose only per-tree volume is 0.6 m³ at 30 cm. */
export async function renderTallyTab({ records, role, speech }: TallyTabOptions = {}): ReturnType<
  typeof renderTeam
> {
  const renderedTeam = await renderTeam({
    records: { compartments: [TEST_COMPARTMENT], ...records },
    role,
    prepare(services, { backend, teamId, snapshot: { conversionFactors } }) {
      Object.assign(services.speech, speech);
      const editedFactors = {
        ...conversionFactors,
        updatedAt: conversionFactors.updatedAt + 1,
        volumePerTreeByClass: { 30: 0.6 },
      };
      backend.seedRecords(teamId, 'conversionFactors', [editedFactors]);
    },
  });
  await pressControl('Tally');
  return renderedTeam;
}

/** Ends the running recognition with `transcript` as its final result. */
export function speakTranscript(services: TestServices, transcript: string): Promise<void> {
  return runAndSettle(() => services.speech.emitTranscript(transcript));
}
