import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import { Mascot } from '@/components/common/Artwork';
import LiveRegion from '@/components/common/LiveRegion';
import Row from '@/components/common/Row';
import ScaleIn from '@/components/common/ScaleIn';
import SpeakButton from '@/components/common/SpeakButton';
import { useDisplay } from '@/hooks/useDisplay';

export default function VerdictHeading({ title, announcement, isCorrect, speechText }) {
  const { isNarrow } = useDisplay();
  const mascotSize = isNarrow ? 40 : 56;
  return (
    <Row>
      {isCorrect ? (
        <ScaleIn>
          <Mascot mood="cheering" size={mascotSize} />
        </ScaleIn>
      ) : (
        <Mascot size={mascotSize} />
      )}
      <LiveRegion announcement={announcement} testID="verdict" style={styles.title}>
        <AppText variant={isNarrow ? 'label' : 'heading'}>{title}</AppText>
      </LiveRegion>
      <SpeakButton text={speechText} label="Speak the feedback" />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
