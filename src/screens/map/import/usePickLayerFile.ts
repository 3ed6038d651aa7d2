import { useRef } from 'react';

import { useToast } from '@/hooks/useFeedback';
import { useLayers } from '@/hooks/useLayers';
import { useServices } from '@/hooks/useServices';

/** Returns a function that opens the file picker and imports the chosen file. */
export function usePickLayerFile(): () => Promise<void> {
  const { filePicker } = useServices();
  const importFile = useLayers('importFile');
  const toast = useToast();
  const isPicking = useRef(false);

  return async () => {
    // The system refuses a second picker, which a double tap would request.
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const file = await filePicker.pickFile();
      if (file) void importFile(file);
    } catch (error) {
      toast.showError('The file could not be opened.', error);
    }
    isPicking.current = false;
  };
}
