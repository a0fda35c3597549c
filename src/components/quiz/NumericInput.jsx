import { StyleSheet } from 'react-native';
import AnswerBox from '@/components/common/AnswerBox';
import AppText from '@/components/common/AppText';
import Row from '@/components/common/Row';
import { formatTypedNumber } from '@/domain/answerEntry';

export default function NumericInput({ question, entry }) {
  const { unit } = question;
  return (
    <Row style={styles.row}>
      {unit === '$' && <AppText variant="heading">$</AppText>}
      <AnswerBox label="Your answer" text={formatTypedNumber(entry.value)} />
      {unit !== null && unit !== '$' && <AppText variant="choice">{unit}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0 },
});
