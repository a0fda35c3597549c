import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import TextField from '@/components/common/TextField';
import { getNameError } from '@/domain/players';
import { useAppContext, useSpeechStore } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectAllProfiles } from '@/stores/playerStore';
import AvatarPicker from './AvatarPicker';

/**
 * @param {{ id?, name, avatarId, autoReadOn }} props.player The initial values.
 * @param {(values) => Promise<boolean>} props.onSave Resolves to whether the player was saved.
 * @param props.ref Exposes `returnToPicker()`, which leaves without asking about unsaved input.
 */
export default function PlayerForm({ ref, title, player, onSave, footerLink, children }) {
  const navigation = useNavigation();
  const { playerStore } = useAppContext();
  const isSpeechAvailable = useSpeechStore((state) => state.isAvailable);
  const { runAction } = useExclusiveAction();
  const scrollRef = useRef(null);

  function validateName(name) {
    const otherProfiles = selectAllProfiles(playerStore.getState()).filter(
      ({ id }) => id !== player.id,
    );
    const otherNames = otherProfiles.map((profile) => profile.name);
    return getNameError(name, otherNames) ?? true;
  }

  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: player.name, avatarId: player.avatarId, autoReadOn: player.autoReadOn },
  });
  const nameField = useController({
    control,
    name: 'name',
    rules: { validate: validateName },
  }).field;
  const avatarField = useController({ control, name: 'avatarId' }).field;
  const autoReadField = useController({ control, name: 'autoReadOn' }).field;
  const allowLeaving = useConfirmDiscard(formState.isDirty);

  function returnToPicker() {
    allowLeaving();
    navigation.popToTop();
  }
  useImperativeHandle(ref, () => ({ returnToPicker }));

  async function savePlayer(values) {
    if (await onSave(values)) returnToPicker();
  }

  function submitForm() {
    const scrollToName = () => scrollRef.current.scrollTo({ y: 0, animated: false });
    runAction(handleSubmit(savePlayer, scrollToName));
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <>
          <Button label="Save" onPress={submitForm} />
          {footerLink}
        </>
      }
    >
      <TextField
        label="Name"
        value={nameField.value}
        onChangeText={nameField.onChange}
        errorMessage={formState.errors.name?.message}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title="Pick a picture">
        <AvatarPicker value={avatarField.value} onChange={avatarField.onChange} />
      </Section>
      {isSpeechAvailable && (
        <Card>
          <SwitchRow
            label="Read each question aloud"
            value={autoReadField.value}
            onChange={autoReadField.onChange}
          />
        </Card>
      )}
      {children}
    </Screen>
  );
}
