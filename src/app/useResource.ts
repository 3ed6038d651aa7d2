import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Opens a resource once per mount, and closes it on unmount. Returns `null` until it is open, and
 * throws to the error boundary if `open` rejects.
 */
export function useResource<Resource>(
  open: () => Promise<Resource>,
  close?: (resource: Resource) => void,
): Resource | null {
  const [result, setResult] = useState<{ resource: Resource } | { error: unknown } | null>(null);
  const openResource = useEffectEvent(open);
  const closeResource = useEffectEvent((resource: Resource) => close?.(resource));

  useEffect(() => {
    let isMounted = true;
    let openedResource: Resource | undefined;
    openResource().then(
      (resource) => {
        openedResource = resource;
        if (isMounted) setResult({ resource });
        else closeResource(resource);
      },
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isMounted = false;
      if (openedResource !== undefined) closeResource(openedResource);
    };
  }, []);

  if (result && 'error' in result) throw result.error;
  return result?.resource ?? null;
}
