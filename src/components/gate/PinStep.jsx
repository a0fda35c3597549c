import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { RECOVERY_CODE_LENGTH } from '@/domain/parentalGate';
import { useDialogStore, usePinStore } from '@/hooks/useAppContext';
import { useGateMisses } from '@/hooks/useGateMisses';
import GateEntry from './GateEntry';
import PinEntry from './PinEntry';

const RESET_DIALOG = {
  title: 'The old PIN is gone',
  message: 'All players and their progress are still here.',
  actions: [
    { label: 'Set a new PIN', value: true },
    { label: 'Not now', variant: 'secondary' },
  ],
};

/** Asks for the PIN or its recovery code. Wrong entries of both count toward one limit. */
export default function PinStep({ onPass, onClose }) {
  const navigation = useNavigation();
  const { credentials, removePin } = usePinStore((state) => state);
  const showDialog = useDialogStore((state) => state.showDialog);
  const [isRecovering, setRecovering] = useState(false);
  const { recordMiss, errorMessage } = useGateMisses(onClose);

  async function resetPin() {
    // The pass comes first, because the user may be on a child's screen when the write ends.
    onPass();
    if ((await removePin()) && (await showDialog(RESET_DIALOG))) navigation.navigate('AdultPin');
  }

  if (isRecovering) {
    return (
      <GateEntry
        label="Recovery code"
        minLength={RECOVERY_CODE_LENGTH}
        maxLength={RECOVERY_CODE_LENGTH}
        errorMessage={errorMessage}
        onSubmit={(digits) => (digits === credentials.recoveryCode ? resetPin() : recordMiss())}
        onClose={() => setRecovering(false)}
      >
        <Card>
          <AppText isCentered>{`Enter the ${RECOVERY_CODE_LENGTH}-digit recovery code.`}</AppText>
          <AppText variant="caption" isCentered>
            It was shown when the PIN was set. It resets the PIN, and no progress is lost.
          </AppText>
        </Card>
      </GateEntry>
    );
  }

  return (
    <PinEntry
      prompt="Enter the adult PIN."
      errorMessage={errorMessage}
      onSubmit={(digits) => (digits === credentials.pin ? onPass() : recordMiss())}
      onClose={onClose}
    >
      <Button variant="plain" isSmall label="Forgot the PIN?" onPress={() => setRecovering(true)} />
    </PinEntry>
  );
}
