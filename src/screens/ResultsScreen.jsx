import { useEffect, useState } from 'react';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import LinkRow from '@/components/common/LinkRow';
import Row from '@/components/common/Row';
import Screen from '@/components/common/Screen';
import AdSlot from '@/components/results/AdSlot';
import DiagnosticSummary from '@/components/results/DiagnosticSummary';
import { MainPracticeAction, OtherPracticeActions } from '@/components/results/PracticeActions';
import ScoreSummary from '@/components/results/ScoreSummary';
import { useDisplay } from '@/hooks/useDisplay';
import { useActivePlayer } from '@/hooks/useFocusedPlayerStore';
import { usePlaySound } from '@/hooks/usePlaySound';
import { useResetToChapter } from '@/hooks/useResetToChapter';

export default function ResultsScreen({ navigation }) {
  // A copy, because Retry replaces the player's quiz while this screen is still showing.
  const [player] = useState(useActivePlayer());
  const { name, quiz, diagnosticResults } = player;
  const { isShort } = useDisplay();
  const resetToChapter = useResetToChapter();
  const playSound = usePlaySound();
  useEffect(() => playSound('quizComplete'), [playSound]);

  const goHome = () => navigation.popTo('HomeDrawer');
  const diagnosticResult = diagnosticResults.find((result) => result.id === quiz.id);
  const mainActions = {
    practice: <MainPracticeAction quiz={quiz} />,
    diagnostic: (
      <Button
        label="Go to my chapter"
        onPress={() => resetToChapter(diagnosticResult.startChapterId)}
      />
    ),
    review: <Button label="Done" onPress={goHome} />,
  };
  const otherActions = quiz.mode === 'practice' && (
    <OtherPracticeActions quiz={quiz} playerName={name} />
  );
  const header = (
    <Row>
      <IconButton icon="home" label="Home" onPress={goHome} />
    </Row>
  );
  const footer = (
    <>
      {mainActions[quiz.mode]}
      {!isShort && otherActions}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {diagnosticResult ? (
        <DiagnosticSummary result={diagnosticResult} playerName={name} />
      ) : (
        <ScoreSummary player={player} />
      )}
      {isShort && otherActions}
      <LinkRow label="See my answers" onPress={() => navigation.navigate('Answers')} />
      <AdSlot />
    </Screen>
  );
}
