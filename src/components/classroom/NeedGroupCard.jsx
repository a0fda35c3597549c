import { useNavigation } from '@react-navigation/native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import ExpandableCard from '@/components/common/ExpandableCard';
import MathText from '@/components/common/MathText';
import AssignButton from '@/components/progress/AssignButton';
import ChapterActions from '@/components/progress/ChapterActions';
import ChapterOverline from '@/components/progress/ChapterOverline';
import RemediationActivity from '@/components/progress/RemediationActivity';
import { isChapterPlayable } from '@/domain/entitlements';
import { useEntitlements } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

/** @param {object} props.group An element of the result of `getNeedGroups`. */
export default function NeedGroupCard({ group, allPlayers, isInitiallyExpanded }) {
  const navigation = useNavigation();
  const entitlements = useEntitlements();
  const { misconception, chapter, players } = group;
  const target = { chapterId: chapter.id, misconceptionId: misconception.id };
  const playerIds = players.map((player) => player.id);
  const memberText = `${players.length} children: ${players.map(({ name }) => name).join(', ')}`;
  const header = (
    <>
      <ChapterOverline chapter={chapter} />
      <AppText variant="label">{misconception.title}</AppText>
      <AppText variant="caption">{memberText}</AppText>
    </>
  );

  return (
    <ExpandableCard
      label={`${misconception.title}. ${memberText}`}
      header={header}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <MathText variant="caption" color={colors.mutedText} text={misconception.description} />
      <RemediationActivity text={misconception.remediationActivity} />
      <ChapterActions players={players} assignLabel="Assign to group" {...target} />
      {players.length < allPlayers.length && isChapterPlayable(chapter, entitlements) && (
        <AssignButton players={allPlayers} target={target} label="Assign to everyone" />
      )}
      <Button
        variant="tonal"
        isSmall
        label="Pick a chapter for this group"
        onPress={() =>
          navigation.navigate('AssignChapter', { playerIds, themeId: chapter.themeId })
        }
      />
    </ExpandableCard>
  );
}
