import { Modal } from 'react-native';
import { useDialogStore } from '@/hooks/useAppContext';
import DialogCard from './DialogCard';
import PictureViewer from './PictureViewer';

/** The app's only Modal. It shows the first dialog in the dialog store's queue. */
export default function DialogHost() {
  const dialog = useDialogStore((state) => state.dialogs[0]);
  const closeDialog = useDialogStore((state) => state.closeDialog);
  if (!dialog) return null;

  const dismissDialog = () => closeDialog(dialog);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissDialog}>
      {dialog.pictureId ? (
        <PictureViewer pictureId={dialog.pictureId} onClose={dismissDialog} />
      ) : (
        <DialogCard dialog={dialog} onChoose={(value) => closeDialog(dialog, value)} />
      )}
    </Modal>
  );
}
