import { createContext } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/hooks/createRequiredContext';

import type { VoiceController, VoiceState } from './voiceController';
import type { VoiceMessage } from './voiceMessages';

/** A `listening` message shows only while the field `ownerId` has the microphone. */
export type BannerMessage = VoiceMessage &
  ({ status: 'listening'; ownerId: string } | { status: 'accepted' | 'rejected' });

interface VoiceContextValue {
  controller: VoiceController;
  setBannerMessage(message: BannerMessage | null): void;
}

export const [VoiceContext, useVoice] = createRequiredContext<VoiceContextValue>('VoiceContext');

/** Separate from `VoiceContext`, so that a new message renders no voice button. */
export const BannerMessageContext = createContext<BannerMessage | null>(null);

export function useVoiceState<T>(selector: (state: VoiceState) => T): T {
  return useStore(useVoice().controller.state, selector);
}
