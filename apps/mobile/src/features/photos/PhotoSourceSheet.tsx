import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import type { PhotoSource } from '../../services/PhotoServices';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { storePhoto } from './photoQueries';

const EXPLANATIONS = {
  ready: {
    icon: Camera,
    tone: 'calories',
    title: 'Show the whole plate',
    message: 'From above works best. You check the estimate before anything is logged.',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow it in Settings to scan barcodes and photograph your plate.',
  },
  offline: {
    icon: CloudOff,
    title: 'Needs connection',
    message: 'Photos are back when you’re online. Typing a meal in Food works offline.',
  },
} as const;

interface PhotoSourceSheetProps {
  /** Receives the id of a photo that is stored on the phone and not uploaded yet. */
  onPick: (photoId: string) => void;
  onClose: () => void;
}

/** Stays open below the system picker, which iOS cannot present while a modal is closing. */
export function PhotoSourceSheet({ onPick, onClose }: PhotoSourceSheetProps): ReactNode {
  const { database, createId } = useAccount().log;
  const { pickPhoto, openSettings, reportError } = useServices();
  const isOnline = useIsOnline();
  const picker = useMutation({
    async mutationFn(source: PhotoSource) {
      const result = await pickPhoto(source);
      if (result.status === 'picked') {
        const id = createId();
        storePhoto(database, { id, jpegBase64: result.jpegBase64, isUploaded: false });
        onPick(id);
        onClose();
      }
      return result.status;
    },
    onError: (error) => reportError(error),
    networkMode: 'always',
  });
  const cameraState = picker.data === 'denied' ? 'denied' : 'ready';

  const sourceButtons = (
    <>
      {picker.isError && <ErrorMessage message="That photo couldn’t be used. Try another one." />}
      {cameraState === 'denied' ? (
        <Button
          label="Open Settings"
          onPress={() => {
            openSettings();
            picker.reset();
          }}
        />
      ) : (
        <Button
          icon={Camera}
          label="Take photo"
          isDisabled={picker.isPending}
          onPress={() => picker.mutate('camera')}
        />
      )}
      <Button
        variant="secondary"
        icon={Images}
        label="Choose from library"
        isDisabled={picker.isPending}
        onPress={() => picker.mutate('library')}
      />
    </>
  );

  return (
    <ModalSheet title="Plate photo" onClose={onClose} footer={isOnline && sourceButtons}>
      <EmptyState {...EXPLANATIONS[isOnline ? cameraState : 'offline']} />
    </ModalSheet>
  );
}
