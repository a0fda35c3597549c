import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import Row from '@/components/common/Row';
import { library } from '@/content/library';

/** The lesson or question that the message is about. */
export default function ReferenceCard({ chapterId, questionId, onRemove }) {
  const subject = questionId ? 'question' : 'lesson';
  return (
    <Card tone="warm">
      <Row>
        <View style={styles.titles}>
          <Overline text={`About this ${subject}`} />
          <AppText variant="smallLabel">{library.getChapter(chapterId).title}</AppText>
        </View>
        <IconButton icon="close" label={`Remove this ${subject}`} onPress={onRemove} />
      </Row>
      {questionId && <MathText variant="caption" text={library.getQuestion(questionId).prompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
