import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import StatusMessage from '@/components/common/StatusMessage';
import PinSetup from '@/components/gate/PinSetup';
import { useDialogStore, usePinStore } from '@/hooks/useAppContext';

const REMOVAL_DIALOG = {
  title: 'Remove the PIN?',
  message: 'Anyone who can multiply will be able to open the pages for grown-ups.',
  actions: [
    { label: 'Remove', value: true, variant: 'danger' },
    { label: 'Keep it', variant: 'secondary' },
  ],
};

export default function AdultPinScreen({ navigation }) {
  const { status, removePin } = usePinStore((state) => state);
  const showDialog = useDialogStore((state) => state.showDialog);
  const [isSetupOpen, setSetupOpen] = useState(false);
  const hasPin = status === 'enabled';

  async function confirmRemoval() {
    if (await showDialog(REMOVAL_DIALOG)) await removePin();
  }

  if (isSetupOpen) return <PinSetup onClose={() => setSetupOpen(false)} />;

  const footer = (
    <>
      <Button label={hasPin ? 'Change PIN' : 'Set a PIN'} onPress={() => setSetupOpen(true)} />
      {hasPin && <Button variant="secondary" label="Remove PIN" onPress={confirmRemoval} />}
    </>
  );

  return (
    <Screen title="Adult PIN" onBack={navigation.goBack} footer={footer}>
      <Card tone={hasPin ? 'success' : 'warm'}>
        <StatusMessage
          tone={hasPin ? 'success' : 'info'}
          message={hasPin ? 'The PIN is on.' : 'No PIN is set.'}
        />
      </Card>
      <AppText>
        This app teaches the very multiplication that guards the pages for grown-ups. With a PIN,
        those pages ask for both.
      </AppText>
      <AppText>The PIN is for this device only. Backups do not carry it.</AppText>
    </Screen>
  );
}
