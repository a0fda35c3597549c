import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import MathText from '@/components/common/MathText';
import Row from '@/components/common/Row';
import SpeakButton from '@/components/common/SpeakButton';
import { colors } from '@/theme/tokens';

export default function ClueCard({ clue, onLayout }) {
  return (
    <Card tone="clue" onLayout={onLayout}>
      <Row isSpread>
        <Row>
          <Icon name="lightbulb-outline" color={colors.primary} />
          <AppText variant="label" role="heading" color={colors.primary}>
            Your clue
          </AppText>
        </Row>
        <SpeakButton text={clue} label="Speak the clue" />
      </Row>
      <MathText text={clue} isFocusedOnMount />
    </Card>
  );
}
