import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

import { VoiceBanner } from './VoiceBanner';
import { BannerMessageContext, VoiceContext, type BannerMessage } from './voiceContext';
import { createVoiceController } from './voiceController';

const RESULT_DURATION_MS = { accepted: 2500, rejected: 6000 };

/** Provides the microphone to voice controls, and draws their banner over `children`. */
export function VoiceProvider({ children }: { children: ReactNode }): ReactElement {
  const { speech, connectivity, clock } = useServices();
  const [message, setMessage] = useState<BannerMessage | null>(null);
  const voice = useMemo(
    () => ({
      controller: createVoiceController({ speech, connectivity }),
      setBannerMessage: setMessage,
    }),
    [speech, connectivity],
  );

  useEffect(() => voice.controller.connect(), [voice]);

  useEffect(() => {
    if (!message || message.status === 'listening') return undefined;
    return clock.startTimer(() => setMessage(null), RESULT_DURATION_MS[message.status]);
  }, [clock, message]);

  return (
    <VoiceContext value={voice}>
      <BannerMessageContext value={message}>
        {children}
        <VoiceBanner />
      </BannerMessageContext>
    </VoiceContext>
  );
}
