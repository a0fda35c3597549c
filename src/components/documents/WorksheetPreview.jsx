import { memo, useState } from 'react';
import Card from '@/components/common/Card';
import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import Picture from '@/components/common/Picture';
import Tabs from '@/components/common/Tabs';
import TapFigure from '@/components/quiz/TapFigure';
import { colors } from '@/theme/tokens';

function QuestionPreview({ item: { question, prompt, choices } }) {
  return (
    <>
      <MathText variant="choice" text={prompt} />
      {question.imageId && <Picture pictureId={question.imageId} />}
      {question.figure && <TapFigure figure={question.figure} />}
      {choices.map(({ letter, text }) => (
        <MathText key={letter} variant="caption" text={`**(${letter})** ${text}`} />
      ))}
    </>
  );
}

function AnswerPreview({ item: { answer, mistakes } }) {
  return (
    <>
      <MathText variant="label" color={colors.success} text={answer} />
      {mistakes.map(({ response, misconception }) => (
        <MathText
          key={misconception.id}
          variant="caption"
          text={`If **${response}**: ${misconception.title}`}
        />
      ))}
    </>
  );
}

const ITEM_PREVIEWS = { Questions: QuestionPreview, 'Answer key': AnswerPreview };

function WorksheetPreview({ worksheet }) {
  const [tab, setTab] = useState('Questions');
  const ItemPreview = ITEM_PREVIEWS[tab];
  return (
    <>
      <Tabs labels={Object.keys(ITEM_PREVIEWS)} selectedLabel={tab} onSelect={setTab} />
      {worksheet.items.map((item) => (
        <Card key={item.question.id} testID={`worksheet-item:${item.question.id}`}>
          <Overline text={`Question ${item.number}`} />
          <ItemPreview item={item} />
        </Card>
      ))}
    </>
  );
}

export default memo(WorksheetPreview);
