import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import { announceOnIos } from '@/components/common/LiveRegion';
import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import Picture from '@/components/common/Picture';
import Row from '@/components/common/Row';
import StepList from '@/components/common/StepList';
import { getWatchOutText, parseExample } from '@/domain/lesson';
import { getSpokenText } from '@/domain/spokenText';
import { colors, themeColors } from '@/theme/tokens';

function TextBlock({ block }) {
  const watchOutText = getWatchOutText(block);
  if (watchOutText === null) return <MathText text={block.body} />;
  return (
    <Card tone="clue">
      <Row>
        <Icon name="warning-amber" color={colors.primary} />
        <AppText variant="label" role="heading" color={colors.primary}>
          Watch out!
        </AppText>
      </Row>
      <MathText text={watchOutText} />
    </Card>
  );
}

function FigureBlock({ block }) {
  // The opening illustration has no caption, and no frame.
  if (block.body === '') return <Picture pictureId={block.imageId} />;
  return (
    <Card>
      <Picture pictureId={block.imageId} />
      <MathText text={block.body} variant="caption" color={colors.mutedText} />
    </Card>
  );
}

function ExampleBlock({ block, themeId, stepCount, onShowStep }) {
  const { problem, steps } = parseExample(block);
  const { main, tint, edge } = themeColors[themeId];

  function showNextStep() {
    onShowStep();
    announceOnIos(getSpokenText(steps[stepCount]));
  }

  return (
    <Card style={{ backgroundColor: tint, borderColor: edge }}>
      <Overline text="Example" color={main} />
      <MathText text={problem} />
      {block.imageId && <Picture pictureId={block.imageId} />}
      {stepCount > 0 && (
        <View aria-live="polite">
          <StepList steps={steps.slice(0, stepCount)} color={main} />
        </View>
      )}
      {stepCount < steps.length && (
        <Button
          variant="secondary"
          isSmall
          color={main}
          label={stepCount === 0 ? 'Show first step' : 'Show next step'}
          onPress={showNextStep}
          style={[styles.stepButton, { borderColor: edge }]}
        />
      )}
    </Card>
  );
}

const BLOCK_COMPONENTS = { text: TextBlock, figure: FigureBlock, example: ExampleBlock };

export default function LessonBlock(props) {
  const Block = BLOCK_COMPONENTS[props.block.type];
  return <Block {...props} />;
}

const styles = StyleSheet.create({
  stepButton: { alignSelf: 'flex-start' },
});
