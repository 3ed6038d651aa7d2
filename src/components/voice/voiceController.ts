import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type {
  Recognition,
  SpeechAccess,
  SpeechFailure,
  SpeechRequest,
  SpeechResult,
} from '@/services/speech';
import type { Unsubscribe } from '@/services/subscription';

/** A recognizer gives up after 3 to 5 s of silence, so this is at least five minutes. */
const MAX_CONSECUTIVE_SILENCES = 100;

export type ListeningProblem = SpeechFailure | 'silence';

export interface ListeningRequest extends Pick<SpeechRequest, 'mode' | 'expectedPhrases'> {
  /** Identifies the control that is listening. */
  ownerId: string;
  /** Receives each final result once. In `command` mode, listening then continues. */
  onTranscripts(transcripts: [string, ...string[]]): void;
  /** Receives the reason if listening ends without being stopped or giving a result. */
  onProblem(problem: ListeningProblem): void;
}

export interface VoiceState {
  isAvailable: boolean;
  listeningOwnerId: string | null;
  interimTranscript: string;
}

/** Shares the one microphone between all voice controls. */
export interface VoiceController {
  state: StoreApi<VoiceState>;
  /** Tracks the permission, the network and the app's foreground state. */
  connect(): Unsubscribe;
  /** Replaces any current listener, and asks for permission at first use. */
  startListening(request: ListeningRequest): Promise<void>;
  /** Stops listening, and delivers what was said until now. A second call discards it. */
  finishListening(): void;
  /** Stops listening if `ownerId` is the listener, and discards what was said. */
  cancelListening(ownerId: string): void;
}

export function createVoiceController({
  speech,
  connectivity,
}: Pick<AppServices, 'speech' | 'connectivity'>): VoiceController {
  const state = createStore<VoiceState>(() => ({
    isAvailable: false,
    listeningOwnerId: null,
    interimTranscript: '',
  }));
  let activeRequest: ListeningRequest | null = null;
  let recognition: Recognition | null = null;
  let isFinishing = false;
  let isOnline = true;
  let wasRefused = false;

  function setActiveRequest(request: ListeningRequest | null): void {
    recognition?.cancel();
    recognition = null;
    activeRequest = request;
    isFinishing = false;
    state.setState({ listeningOwnerId: request?.ownerId ?? null, interimTranscript: '' });
  }

  function setAccess(access: SpeechAccess): void {
    const canPrompt = access === 'undetermined' && !wasRefused;
    state.setState({ isAvailable: access === 'granted' || canPrompt });
  }

  async function acquireAccess(): Promise<SpeechAccess> {
    let access = await speech.getAccess();
    if (access === 'undetermined') {
      access = await speech.requestAccess();
      wasRefused = access !== 'granted';
    }
    setAccess(access);
    return access;
  }

  function recognizeUtterance({ mode, expectedPhrases }: ListeningRequest): Promise<SpeechResult> {
    state.setState({ interimTranscript: '' });
    recognition = speech.startRecognition({
      mode,
      expectedPhrases,
      isOnline,
      onInterimTranscript: (interimTranscript) => state.setState({ interimTranscript }),
    });
    return recognition.result;
  }

  /** Resolves with the problem that ended listening, or `null` if there was none. */
  async function runListening(request: ListeningRequest): Promise<ListeningProblem | null> {
    const access = await acquireAccess();
    if (access !== 'granted') return access === 'noEngine' ? 'engineDisabled' : 'denied';

    let silenceCount = 0;
    while (activeRequest === request && silenceCount < MAX_CONSECUTIVE_SILENCES) {
      const result = await recognizeUtterance(request);
      if (activeRequest !== request || result.status === 'cancelled') return null;
      if (result.status === 'failed') return result.failure;
      if (result.status === 'recognized') request.onTranscripts(result.transcripts);
      silenceCount = result.status === 'silence' ? silenceCount + 1 : 0;
      if (isFinishing) return null;
      if (request.mode !== 'command') break;
    }
    return silenceCount > 0 ? 'silence' : null;
  }

  return {
    state,
    connect() {
      const unsubscribeFromNetwork = connectivity.subscribeToNetwork((isNowOnline) => {
        isOnline = isNowOnline;
      });
      const unsubscribeFromForeground = connectivity.subscribeToForeground((isForeground) => {
        if (isForeground) speech.getAccess().then(setAccess, () => setAccess('noEngine'));
        // The permission prompt also takes the app out of the foreground, before any recognition.
        else if (recognition) setActiveRequest(null);
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
        setActiveRequest(null);
      };
    },
    async startListening(request) {
      setActiveRequest(request);
      const problem = await runListening(request).catch(() => 'unknown' as const);
      if (activeRequest !== request) return;
      setActiveRequest(null);
      if (problem === 'denied') setAccess('denied');
      if (problem !== null) request.onProblem(problem);
    },
    finishListening() {
      if (!recognition || isFinishing) return setActiveRequest(null);
      isFinishing = true;
      recognition.finish();
    },
    cancelListening(ownerId) {
      if (activeRequest?.ownerId === ownerId) setActiveRequest(null);
    },
  };
}
