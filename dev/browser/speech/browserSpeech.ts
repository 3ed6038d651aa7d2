import { COLORS, RADIUS } from '@/constants/theme';
import type { Recognition, SpeechRequest, SpeechResult, SpeechService } from '@/services/speech';

function createTranscriptInput(): HTMLInputElement {
  const input = document.createElement('input');
  input.id = 'speech-stand-in';
  input.ariaLabel = 'Transcript';
  input.placeholder = 'Type what you would say, then Enter';
  input.style.cssText = `
    position: fixed; z-index: 10000; left: 50%; bottom: 140px; transform: translateX(-50%);
    box-sizing: border-box; width: min(340px, 92vw); padding: 14px; font: 15px monospace;
    border: 2px dashed ${COLORS.accent}; border-radius: ${RADIUS.control}px;
    background: ${COLORS.text}; color: ${COLORS.onPrimary};`;
  return input;
}

function startRecognition(request: SpeechRequest): Recognition {
  const input = createTranscriptInput();
  let resolveResult: (result: SpeechResult) => void;
  const result = new Promise<SpeechResult>((resolve) => {
    resolveResult = resolve;
  });

  function settleResult(speechResult: SpeechResult): void {
    input.remove();
    resolveResult(speechResult);
  }

  function finish(): void {
    const transcript = input.value.trim();
    settleResult(
      transcript ? { status: 'recognized', transcripts: [transcript] } : { status: 'silence' },
    );
  }

  input.addEventListener('input', () => request.onInterimTranscript(input.value));
  input.addEventListener('keydown', ({ key }) => {
    if (key === 'Enter') finish();
  });
  document.body.append(input);
  input.focus();
  return { result, finish, cancel: () => settleResult({ status: 'cancelled' }) };
}

/** Stands in for the phone's recognizer with a text box that takes a typed transcript. */
export const browserSpeech: SpeechService = {
  getAccess: async () => 'granted',
  requestAccess: async () => 'granted',
  startRecognition,
};
