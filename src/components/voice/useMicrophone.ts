import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useLayoutEffect, useRef } from 'react';

import { useVoice, useVoiceState } from './voiceContext';
import type { ListeningRequest } from './voiceController';

export interface Microphone {
  ownerId: string;
  isAvailable: boolean;
  isListening: boolean;
  start(): void;
  finish(): void;
  cancel(): void;
}

/** Gives one control use of the microphone, until its screen loses focus or it unmounts. */
export function useMicrophone(request: Omit<ListeningRequest, 'ownerId'>): Microphone {
  const { controller } = useVoice();
  const ownerId = useId();
  const isAvailable = useVoiceState((state) => state.isAvailable);
  const isListening = useVoiceState((state) => state.listeningOwnerId === ownerId);

  // A result arrives renders later, and must reach the handlers of the latest render.
  const latestRequest = useRef(request);
  useLayoutEffect(() => {
    latestRequest.current = request;
  });

  const cancel = useCallback(() => controller.cancelListening(ownerId), [controller, ownerId]);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  function start(): void {
    void controller.startListening({
      ...request,
      ownerId,
      onTranscripts: (transcripts) => latestRequest.current.onTranscripts(transcripts),
      onProblem: (problem) => latestRequest.current.onProblem(problem),
    });
  }

  return { ownerId, isAvailable, isListening, start, finish: controller.finishListening, cancel };
}
