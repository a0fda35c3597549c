import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogStore } from './useAppContext';

const DISCARD_DIALOG = {
  title: 'Leave this page?',
  message: 'What you entered here will be lost.',
  actions: [{ label: 'Stay' }, { label: 'Leave', value: true, variant: 'secondary' }],
};

/**
 * Asks before a form with unsaved input is left.
 * @returns {() => void} Call it after saving, to let the next navigation through.
 */
export function useConfirmDiscard(hasUnsavedInput) {
  const navigation = useNavigation();
  const showDialog = useDialogStore((state) => state.showDialog);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await showDialog(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
