import { useState } from 'react';
import Button from '@/components/common/Button';
import ReportProblemButton from '@/components/common/ReportProblemButton';
import Screen from '@/components/common/Screen';
import SpeakButton from '@/components/common/SpeakButton';
import Tabs from '@/components/common/Tabs';
import LessonBlock from '@/components/lesson/LessonBlock';
import SummaryCard from '@/components/lesson/SummaryCard';
import { library } from '@/content/library';
import { getVisibleLessonText } from '@/domain/lesson';
import { useOpenQuiz } from '@/hooks/useOpenQuiz';

export default function ChapterScreen({ navigation, route }) {
  const { chapterId } = route.params;
  const chapter = library.getChapterContent(chapterId);
  const showQuiz = useOpenQuiz();
  const [tab, setTab] = useState('Lesson');
  const [stepCounts, setStepCounts] = useState({});

  function renderLessonBlock(block, index) {
    const stepCount = stepCounts[index] ?? 0;
    return (
      <LessonBlock
        key={index}
        block={block}
        themeId={chapter.themeId}
        stepCount={stepCount}
        onShowStep={() => setStepCounts({ ...stepCounts, [index]: stepCount + 1 })}
      />
    );
  }

  const isLessonShown = tab === 'Lesson';
  const visibleText = isLessonShown
    ? getVisibleLessonText(chapter.lessonBlocks, stepCounts)
    : chapter.summary;
  return (
    <Screen
      title={chapter.title}
      onBack={navigation.goBack}
      headerAction={<SpeakButton text={visibleText} hasVisibleLabel />}
      footer={<Button label="Practice" onPress={() => showQuiz({ mode: 'practice', chapterId })} />}
    >
      <Tabs labels={['Lesson', 'Summary']} selectedLabel={tab} onSelect={setTab} />
      {isLessonShown ? (
        chapter.lessonBlocks.map(renderLessonBlock)
      ) : (
        <SummaryCard chapter={chapter} />
      )}
      <ReportProblemButton chapterId={chapterId} />
    </Screen>
  );
}
