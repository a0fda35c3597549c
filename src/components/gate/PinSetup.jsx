import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import TextScaleLimit from '@/components/common/TextScaleLimit';
import { createRecoveryCode, formatRecoveryCode, PIN_LENGTH } from '@/domain/parentalGate';
import { usePinStore, useServices } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import PinEntry from './PinEntry';

// `pin` is saved only from this step, so no PIN exists whose recovery code was never shown.
function RecoveryCodeStep({ pin, onSaved }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { status, savePin } = usePinStore((state) => state);
  const { runAction } = useExclusiveAction();
  const [recoveryCode] = useState(() => createRecoveryCode(createId()));
  useConfirmDiscard(true);

  async function saveCredentials() {
    if (await savePin({ pin, recoveryCode })) onSaved();
  }

  return (
    <Screen
      title="Recovery code"
      onBack={navigation.goBack}
      footer={<Button label="Save PIN" onPress={() => runAction(saveCredentials)} />}
    >
      <Card tone="clue">
        <AppText isCentered>Write this down, then save.</AppText>
        <TextScaleLimit>
          <AppText
            variant="title"
            aria-label={[...recoveryCode].join(' ')}
            isCentered
            testID="recovery-code"
          >
            {formatRecoveryCode(recoveryCode)}
          </AppText>
        </TextScaleLimit>
      </Card>
      {status === 'enabled' && <AppText isBold>It replaces your old code.</AppText>}
      <AppText>
        If you forget the PIN, this code resets it with no progress lost. It is shown only now. Keep
        it away from children.
      </AppText>
      <AppText>
        If you lose both, you will have to reinstall the app, which can erase its progress.
      </AppText>
    </Screen>
  );
}

/** Takes a new PIN twice and shows its recovery code. `onClose` follows a save or a cancellation. */
export default function PinSetup({ onClose }) {
  const [pin, setPin] = useState(null);
  const [isConfirmed, setConfirmed] = useState(false);
  const [hasMismatch, setMismatch] = useState(false);

  function choosePin(digits) {
    setPin(digits);
    setMismatch(false);
  }

  function confirmPin(digits) {
    if (digits === pin) {
      setConfirmed(true);
    } else {
      setPin(null);
      setMismatch(true);
    }
  }

  if (isConfirmed) return <RecoveryCodeStep pin={pin} onSaved={onClose} />;
  return (
    <PinEntry
      title="New PIN"
      prompt={pin === null ? `Choose a ${PIN_LENGTH}-digit PIN.` : 'Enter the same PIN again.'}
      errorMessage={hasMismatch && 'Those did not match. Start again.'}
      onSubmit={pin === null ? choosePin : confirmPin}
      onClose={onClose}
    />
  );
}
