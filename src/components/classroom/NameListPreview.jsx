import { View } from 'react-native';
import AppText from '@/components/common/AppText';
import { Avatar } from '@/components/common/Artwork';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import WrappingRow from '@/components/common/WrappingRow';
import { formatCount } from '@/domain/numberFormat';
import { colors } from '@/theme/tokens';

/**
 * @param {Array<{ name, avatarId }>} props.newProfiles
 * @param {Array<{ name, error }>} props.refusedEntries
 */
export default function NameListPreview({ newProfiles, refusedEntries }) {
  return (
    <>
      {refusedEntries.length > 0 && (
        <Section title={`${formatCount(refusedEntries.length, 'name')} to fix`}>
          <Card tone="error">
            {refusedEntries.map(({ name, error }, index) => (
              <View key={index} accessible aria-label={`${name}: ${error}`}>
                <AppText variant="smallLabel">{name}</AppText>
                <AppText variant="caption" color={colors.error}>
                  {error}
                </AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {newProfiles.length > 0 && (
        <Section title="Ready to add">
          <Card>
            <WrappingRow minCellWidth="48%">
              {newProfiles.map(({ name, avatarId }, index) => (
                <Row key={index}>
                  <Avatar avatarId={avatarId} size={32} />
                  <AppText variant="smallLabel">{name}</AppText>
                </Row>
              ))}
            </WrappingRow>
          </Card>
        </Section>
      )}
    </>
  );
}
