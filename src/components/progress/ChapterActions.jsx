import { useNavigation } from '@react-navigation/native';
import Button from '@/components/common/Button';
import StatusMessage from '@/components/common/StatusMessage';
import WrappingRow from '@/components/common/WrappingRow';
import { library } from '@/content/library';
import { isChapterPlayable } from '@/domain/entitlements';
import { useEntitlements } from '@/hooks/useAppContext';
import AssignButton from './AssignButton';

/** What an adult can do about a chapter or, with a `misconceptionId`, a need of `players`. */
export default function ChapterActions({
  players,
  chapterId,
  misconceptionId = null,
  assignLabel = 'Assign',
}) {
  const navigation = useNavigation();
  const entitlements = useEntitlements();
  if (!isChapterPlayable(library.getChapter(chapterId), entitlements)) {
    return (
      <>
        <StatusMessage tone="info" message="This chapter is locked." />
        <Button
          variant="secondary"
          isSmall
          label="Open the Store"
          onPress={() => navigation.navigate('Store')}
        />
      </>
    );
  }

  const target = { chapterId, misconceptionId };
  return (
    <WrappingRow>
      <AssignButton players={players} target={target} label={assignLabel} />
      <Button
        variant="secondary"
        isSmall
        label="Worksheet"
        onPress={() => navigation.navigate('Worksheet', target)}
      />
    </WrappingRow>
  );
}
