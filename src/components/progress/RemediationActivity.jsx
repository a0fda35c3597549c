import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import { colors } from '@/theme/tokens';

export default function RemediationActivity({ text }) {
  return (
    <>
      <Overline text="Try this · 5 minutes" color={colors.success} />
      <MathText variant="caption" text={text} />
    </>
  );
}
