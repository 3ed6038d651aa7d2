import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { DividedRows } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { COLORS } from '@/constants/theme';
import { getErrorMessage } from '@/domain/errors';
import type { Position } from '@/domain/records';
import { useToast } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTeamSession } from '@/hooks/useTeamSession';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { ImageSource } from '@/services/imagePicker';
import type { PhotoSubject } from '@/sync/photos/photoRecords';

const MAX_PHOTO_EDGE_PX = 1600;

const SOURCE_ROWS = [
  { source: 'camera', title: 'Take photo', icon: 'camera-outline', tone: 'green' },
  { source: 'gallery', title: 'Choose from gallery', icon: 'images-outline', tone: 'blue' },
] as const;

type AddState =
  | { status: 'idle' }
  | { status: 'picking'; source: ImageSource }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'failed'; message: string };

interface AddPhotoSheetProps extends PhotoSubject {
  isVisible: boolean;
  onClose: () => void;
}

export function AddPhotoSheet({ isVisible, ...props }: AddPhotoSheetProps): ReactElement {
  return (
    <Sheet
      title="Add photo"
      subtitle="Works without a signal."
      isVisible={isVisible}
      onClose={props.onClose}
    >
      <PhotoSources {...props} />
    </Sheet>
  );
}

function PhotoSources({
  recordType,
  recordId,
  onClose,
}: Omit<AddPhotoSheetProps, 'isVisible'>): ReactElement {
  const { imagePicker, linking } = useServices();
  const { photos } = useTeamSession();
  const toast = useToast();
  const [state, setState] = useState<AddState>({ status: 'idle' });
  const latestPosition = useRef<Position | null>(null);
  useUserPosition({ onFix: (position) => (latestPosition.current = position) });

  async function addPhoto(source: ImageSource): Promise<void> {
    if (state.status === 'picking') return;
    setState({ status: 'picking', source });
    try {
      const result = await imagePicker.pickImage(source, MAX_PHOTO_EDGE_PX);
      if (result.status !== 'picked') {
        setState(result.status === 'denied' ? result : { status: 'idle' });
        return;
      }
      // A photo from the gallery may have been taken anywhere.
      const position = source === 'camera' ? latestPosition.current : null;
      await photos.addPhoto({ recordType, recordId, jpegBytes: result.jpegBytes, position });
      onClose();
      toast.showSuccess('Photo added');
    } catch (error) {
      setState({ status: 'failed', message: getErrorMessage(error) });
    }
  }

  return (
    <>
      {state.status === 'denied' && (
        <Notice
          tone="amber"
          title="Camera permission needed"
          message="You can still choose a photo from your gallery."
          action={
            state.canAskAgain
              ? { label: 'Allow camera', onPress: () => addPhoto('camera') }
              : { label: 'Open settings', onPress: linking.openAppSettings }
          }
        />
      )}
      {state.status === 'failed' && (
        <Notice tone="red" title="The photo was not added" message={state.message} />
      )}
      <DividedRows>
        {SOURCE_ROWS.map(({ source, ...rowProps }) => (
          <MenuRow
            key={source}
            {...rowProps}
            onPress={() => addPhoto(source)}
            accessory={
              state.status === 'picking' && state.source === source ? (
                <ActivityIndicator color={COLORS.primary} />
              ) : undefined
            }
          />
        ))}
      </DividedRows>
    </>
  );
}
