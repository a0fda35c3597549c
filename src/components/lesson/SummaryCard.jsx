import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import { Mascot } from '@/components/common/Artwork';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import MathText from '@/components/common/MathText';
import Row from '@/components/common/Row';
import { splitLines } from '@/domain/mathText';
import { themeColors } from '@/theme/tokens';

export default function SummaryCard({ chapter }) {
  return (
    <Card>
      <Row>
        <Mascot size={52} />
        <AppText variant="label" role="heading">
          Remember
        </AppText>
      </Row>
      {splitLines(chapter.summary).map((line) => (
        <Row key={line}>
          <Icon name="check-circle" size={20} color={themeColors[chapter.themeId].main} />
          <MathText text={line} style={styles.line} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
});
