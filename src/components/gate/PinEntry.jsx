import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LiveRegion from '@/components/common/LiveRegion';
import { PIN_LENGTH } from '@/domain/parentalGate';
import GateEntry from './GateEntry';

/** A GateEntry for a masked PIN. `children` appear below `prompt`. */
export default function PinEntry({ prompt, children, ...entryProps }) {
  return (
    <GateEntry label="PIN" isMasked minLength={PIN_LENGTH} maxLength={PIN_LENGTH} {...entryProps}>
      <Card>
        <LiveRegion announcement={prompt}>
          <AppText isCentered>{prompt}</AppText>
        </LiveRegion>
      </Card>
      {children}
    </GateEntry>
  );
}
