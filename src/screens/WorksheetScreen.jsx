import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import DocumentActions from '@/components/documents/DocumentActions';
import WorksheetPreview from '@/components/documents/WorksheetPreview';
import ChapterOverline from '@/components/progress/ChapterOverline';
import { library } from '@/content/library';
import { getPicture } from '@/content/pictures';
import { indexById } from '@/domain/collections';
import {
  createWorksheet,
  getWorksheetPictureIds,
  WORKSHEET_QUESTION_COUNTS,
} from '@/domain/documents/worksheet';
import { renderWorksheetHtml } from '@/domain/documents/worksheetHtml';
import { isChapterPlayable } from '@/domain/entitlements';
import { createFileName } from '@/domain/fileName';
import { useEntitlements, useServices } from '@/hooks/useAppContext';
import { useDocumentExport } from '@/hooks/useDocumentExport';

const QUESTION_COUNT_OPTIONS = WORKSHEET_QUESTION_COUNTS.map((count) => ({
  value: count,
  label: `${count} questions`,
}));

async function loadWorksheetHtml(worksheet, printing) {
  const pictures = await Promise.all(
    getWorksheetPictureIds(worksheet).map(async (pictureId) => {
      const picture = getPicture(pictureId);
      return { ...picture, dataUri: await printing.readPictureDataUri(picture.source) };
    }),
  );
  return renderWorksheetHtml(worksheet, indexById(pictures));
}

function PlayableWorksheet({ target, onBack }) {
  const { printing, getRandom } = useServices();
  const documentExport = useDocumentExport();
  const drawWorksheet = (questionCount) =>
    createWorksheet({ ...target, questionCount }, { library, getRandom });
  const [worksheet, setWorksheet] = useState(() => drawWorksheet(WORKSHEET_QUESTION_COUNTS[0]));
  const { chapter, targetMisconception, items } = worksheet;
  const footer = (
    <DocumentActions
      documentExport={documentExport}
      fileName={createFileName(['Worksheet', chapter.title], 'pdf')}
      getHtml={() => loadWorksheetHtml(worksheet, printing)}
    />
  );

  return (
    <Screen title="Worksheet" onBack={onBack} footer={footer}>
      <Card tone="warm">
        <ChapterOverline chapter={chapter} />
        <AppText variant="label">{chapter.title}</AppText>
        {targetMisconception && (
          <AppText variant="caption" isBold>{`Works on: ${targetMisconception.title}`}</AppText>
        )}
        <AppText variant="caption">
          The answer key starts on its own page. Print one-sided to keep it apart.
        </AppText>
      </Card>
      <RadioGroup
        label="Number of questions"
        options={QUESTION_COUNT_OPTIONS}
        value={items.length}
        onChange={(questionCount) => setWorksheet(drawWorksheet(questionCount))}
      />
      <Button
        variant="secondary"
        isSmall
        icon="shuffle"
        label="Pick other questions"
        onPress={() => setWorksheet(drawWorksheet(items.length))}
      />
      <WorksheetPreview worksheet={worksheet} />
    </Screen>
  );
}

/** Route params: `{ chapterId, misconceptionId }`, the second null for a whole chapter. */
export default function WorksheetScreen({ navigation, route }) {
  const entitlements = useEntitlements();
  if (isChapterPlayable(library.getChapter(route.params.chapterId), entitlements)) {
    return <PlayableWorksheet target={route.params} onBack={navigation.goBack} />;
  }
  return (
    <Screen title="Worksheet" onBack={navigation.goBack}>
      <EmptyState
        title="This chapter is locked"
        message="Its worksheets open with the chapter, in the Store."
      />
      <Button label="Open the Store" onPress={() => navigation.navigate('Store')} />
    </Screen>
  );
}
