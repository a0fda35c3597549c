import { useState } from 'react';
import { View } from 'react-native';
import NameListPreview from '@/components/classroom/NameListPreview';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import StatusMessage from '@/components/common/StatusMessage';
import TextField from '@/components/common/TextField';
import {
  assignAvatars,
  isNameListTooLong,
  MAX_NAME_LIST_LENGTH,
  parseNameList,
} from '@/domain/nameList';
import { formatCount } from '@/domain/numberFormat';
import { MAX_PLAYER_COUNT } from '@/domain/players';
import { usePlayerStore } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useScrollToField } from '@/hooks/useScrollToField';
import { selectAllProfiles } from '@/stores/playerStore';
import { colors } from '@/theme/tokens';

// The native field truncates a huge paste before laying it out, to a length that is still refused.
const MAX_FIELD_LENGTH = 2 * MAX_NAME_LIST_LENGTH;
const TOO_LONG_MESSAGE = `That is too much text. Paste just the names, up to ${MAX_PLAYER_COUNT}.`;

export default function AddSeveralPlayersScreen({ navigation }) {
  const playerState = usePlayerStore((state) => state);
  const { isRunning, runAction } = useExclusiveAction();
  const { scrollRef, recordFieldLayout } = useScrollToField();
  const [text, setText] = useState('');
  const [isInputRefused, setInputRefused] = useState(false);
  const [addedCount, setAddedCount] = useState(0);

  const existingProfiles = selectAllProfiles(playerState);
  const existingNames = existingProfiles.map((profile) => profile.name);
  const entries = parseNameList(text, existingNames);
  const refusedEntries = entries.filter((entry) => entry.error);
  const newNames = entries.filter((entry) => !entry.error).map((entry) => entry.name);
  const newProfiles = assignAvatars(newNames, existingProfiles);
  useConfirmDiscard(entries.length > 0);

  function changeText(nextText) {
    const isTooLong = isNameListTooLong(nextText);
    setInputRefused(isTooLong);
    setAddedCount(0);
    if (!isTooLong) setText(nextText);
  }

  async function addNewPlayers() {
    if (!(await playerState.addPlayers(newProfiles))) return;
    changeText(refusedEntries.map((entry) => entry.line).join('\n'));
    setAddedCount(newProfiles.length);
  }

  const footer =
    addedCount > 0 ? (
      <>
        <StatusMessage tone="success" message={`Added ${formatCount(addedCount, 'player')}.`} />
        <Button label="Done" onPress={navigation.goBack} />
      </>
    ) : (
      <Button
        label={
          newNames.length > 0 ? `Add ${formatCount(newNames.length, 'player')}` : 'Add players'
        }
        disabled={newNames.length === 0 || isRunning}
        onPress={() => runAction(addNewPlayers)}
      />
    );

  return (
    <Screen
      title="Add several players"
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={footer}
    >
      <View onLayout={recordFieldLayout}>
        <TextField
          label="Names, one per line"
          multiline
          value={text}
          onChangeText={changeText}
          errorMessage={isInputRefused && TOO_LONG_MESSAGE}
          maxLength={MAX_FIELD_LENGTH}
          readOnly={isRunning}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      </View>
      {entries.length === 0 && (
        <AppText variant="caption" color={colors.mutedText}>
          Type your class list, or paste it from a document or spreadsheet. List numbers and bullets
          are left out.
        </AppText>
      )}
      <NameListPreview newProfiles={newProfiles} refusedEntries={refusedEntries} />
    </Screen>
  );
}
