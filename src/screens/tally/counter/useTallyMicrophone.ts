import { useMicrophone, type Microphone } from '@/components/voice/useMicrophone';
import { formatHeardText, PROBLEM_MESSAGES } from '@/components/voice/voiceMessages';
import { getDecimalError } from '@/domain/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import { interpretTranscripts } from '@/domain/speech/interpretTranscripts';
import { parseTallyCommand } from '@/domain/speech/parseTallyCommand';
import { getDiameterClass, type ClassStepCm } from '@/domain/tally/diameterClasses';
import { listDistinctValues } from '@/domain/text';

import type { TallyCounterState } from './useTallyCounter';

const DIAMETER_RANGE = { min: LIMITS.minDiameterCm, max: LIMITS.maxDiameterCm, unit: 'cm' };

/** Listens from tree to tree, and applies each command to `counter`. */
export function useTallyMicrophone(
  { speciesList, selectedSpecies, actions }: TallyCounterState,
  classStepCm: ClassStepCm,
  teamSpecies: readonly string[],
): Microphone {
  const speciesOptions = listDistinctValues([...speciesList, ...teamSpecies]);

  function showRejection(title: string, transcript: string): void {
    actions.showStatus({ title, detail: formatHeardText(transcript), isProblem: true });
  }

  function countTree(species: string | undefined, diameterCm: number, transcript: string): void {
    const diameterError = getDecimalError(String(diameterCm), DIAMETER_RANGE);
    if (diameterError !== undefined) return showRejection(diameterError, transcript);
    if (species === undefined) return showRejection('Say the species first', transcript);
    const diameterClassCm = getDiameterClass(diameterCm, classStepCm);
    actions.selectSpecies(species);
    void actions.changeCount({ species, diameterClassCm }, 1, transcript);
  }

  function handleTranscripts(transcripts: [string, ...string[]]): void {
    const { transcript, value: command } = interpretTranscripts(transcripts, (alternative) =>
      parseTallyCommand(alternative, speciesOptions),
    );
    if (command === null) return showRejection('Nothing counted', transcript);
    switch (command.type) {
      case 'countTree':
        return countTree(command.species ?? selectedSpecies, command.diameterCm, transcript);
      case 'selectSpecies':
        actions.selectSpecies(command.species);
        return actions.showStatus({
          title: `${command.species} selected`,
          detail: formatHeardText(transcript),
        });
      case 'undo':
        return void actions.undo(transcript);
      case 'stop':
        microphone.cancel();
        return actions.showStatus({
          title: 'Listening stopped',
          detail: formatHeardText(transcript),
        });
    }
  }

  const microphone = useMicrophone({
    mode: 'command',
    expectedPhrases: ['undo', 'stop', ...speciesOptions],
    onTranscripts: handleTranscripts,
    onProblem: (problem) => actions.showStatus({ ...PROBLEM_MESSAGES[problem], isProblem: true }),
  });
  return microphone;
}
