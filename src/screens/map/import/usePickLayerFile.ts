import { useToast } from '@/hooks/useFeedback';
import { useLayers } from '@/hooks/useLayers';
import { useServices } from '@/hooks/useServices';

/** Returns a function that opens the file picker and imports the chosen file. */
export function usePickLayerFile(): () => void {
  const { filePicker } = useServices();
  const importFile = useLayers('importFile');
  const toast = useToast();
  return () => {
    filePicker.pickFile().then(
      (file) => file && importFile(file),
      (error: unknown) => toast.showError('The file could not be opened.', error),
    );
  };
}
