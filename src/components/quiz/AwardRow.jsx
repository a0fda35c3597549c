import AppText from '@/components/common/AppText';
import Chip from '@/components/common/Chip';
import { POWER_UP_DISPLAY } from '@/components/common/powerUpDisplay';
import Row from '@/components/common/Row';
import { groupBy } from '@/domain/collections';

/** Lists power-up awards after `title`. An award's `type` is null when every stock was full. */
export default function AwardRow({ title, awards }) {
  return (
    <Row isSpread>
      <AppText variant="label">{title}</AppText>
      <Row isSpread>
        {[...groupBy(awards, (award) => award.type)].map(([type, { length }]) => {
          if (type === null) {
            return (
              <AppText key="full" variant="caption">
                Your power-ups are all full!
              </AppText>
            );
          }
          const { icon, name } = POWER_UP_DISPLAY[type];
          return <Chip key={type} icon={icon} text={length === 1 ? name : `${name} +${length}`} />;
        })}
      </Row>
    </Row>
  );
}
