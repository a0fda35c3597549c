import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Screen from '@/components/common/Screen';
import { usePinStore } from '@/hooks/useAppContext';
import { GATE_TITLE } from './GateEntry';
import MultiplicationStep from './MultiplicationStep';
import PinStep from './PinStep';

/** Asks for a multiplication, and then for the adult PIN unless it is known that there is none. */
export function ParentalGate({ onPass, onClose }) {
  const { status: pinStatus, loadPin } = usePinStore((state) => state);
  const [isProductCorrect, setProductCorrect] = useState(false);

  // A text field of the covered screen may still hold the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    loadPin();
  }, [loadPin]);

  useEffect(() => {
    if (isProductCorrect && pinStatus === 'disabled') onPass();
  }, [isProductCorrect, pinStatus, onPass]);

  // A covered form with unsaved input can refuse to close, which must not allow more PIN entries.
  function closePinStep() {
    setProductCorrect(false);
    onClose();
  }

  if (isProductCorrect && pinStatus === 'enabled') {
    return <PinStep onPass={onPass} onClose={closePinStep} />;
  }
  if (isProductCorrect && pinStatus === 'unreadable') {
    return (
      <Screen
        title={GATE_TITLE}
        onBack={onClose}
        footer={<Button label="Try again" onPress={loadPin} />}
      >
        <EmptyState
          title="The PIN could not be checked"
          message="This device’s secure storage did not open, so this page stays closed. Try again, or restart the device."
        />
      </Screen>
    );
  }
  return <MultiplicationStep onPass={() => setProductCorrect(true)} onClose={onClose} />;
}
