import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import MathText from '@/components/common/MathText';
import Row from '@/components/common/Row';
import { formatResponse } from '@/domain/quiz/quizText';
import { colors } from '@/theme/tokens';

export default function ResponseCard({ label, question, response, isCorrect = false }) {
  return (
    <Card tone={isCorrect ? 'success' : 'error'} style={styles.card}>
      <Row isSpread>
        <Row>
          <Icon
            name={isCorrect ? 'check-circle' : 'cancel'}
            size={22}
            color={isCorrect ? colors.success : colors.error}
          />
          <AppText variant="caption">{label}</AppText>
        </Row>
        <MathText variant="choice" text={formatResponse(question, response)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 10 },
});
