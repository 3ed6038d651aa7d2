import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Position } from '@/domain/records';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { LocationAccess } from '@/services/location';

/** A fix at least this accurate ends a capture. */
const TARGET_ACCURACY_M = 10;
const CAPTURE_TIMEOUT_MS = 30_000;

type CaptureStatus = 'idle' | 'capturing' | 'timedOut' | 'refused';

interface CaptureHandlers {
  /** Receives the first fix and each better one, so that the record can be saved at any time. */
  onImprove(position: Position): void;
  /** Receives the best fix, once, when the capture ends. */
  onFinish(position: Position): void;
}

interface PositionCapture {
  status: CaptureStatus;
  access: LocationAccess | null;
  startCapture(): Promise<void>;
  stopCapture(): void;
}

function getAccuracyM(position: Position): number {
  return position.accuracyM ?? Infinity;
}

/** A receiver's first fixes are its worst, so a capture listens until one is good enough. */
export function usePositionCapture({ onImprove, onFinish }: CaptureHandlers): PositionCapture {
  const [status, setStatus] = useState<CaptureStatus>('idle');
  const bestFixRef = useRef<Position | null>(null);
  const isCapturing = status === 'capturing';
  const { access, requestAccess } = useUserPosition({ isEnabled: isCapturing, onFix: handleFix });

  function stopCapture(): void {
    setStatus('idle');
    if (bestFixRef.current) onFinish(bestFixRef.current);
  }

  function handleFix(fix: Position): void {
    const bestFix = bestFixRef.current;
    if (bestFix && getAccuracyM(bestFix) <= Math.max(getAccuracyM(fix), TARGET_ACCURACY_M)) return;
    bestFixRef.current = fix;
    onImprove(fix);
    if (getAccuracyM(fix) <= TARGET_ACCURACY_M) stopCapture();
  }

  async function startCapture(): Promise<void> {
    bestFixRef.current = null;
    setStatus((await requestAccess()) === 'granted' ? 'capturing' : 'refused');
  }

  const handleTimeout = useEffectEvent(() => {
    if (bestFixRef.current) stopCapture();
    else setStatus('timedOut');
  });

  useEffect(() => {
    if (!isCapturing) return undefined;
    const timer = setTimeout(handleTimeout, CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isCapturing]);

  return { status, access, startCapture, stopCapture };
}
