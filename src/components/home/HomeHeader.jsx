import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { Avatar } from '@/components/common/Artwork';
import Chip from '@/components/common/Chip';
import IconButton from '@/components/common/IconButton';
import { POWER_UP_DISPLAY } from '@/components/common/powerUpDisplay';
import PressableSurface from '@/components/common/PressableSurface';
import Row from '@/components/common/Row';
import { library } from '@/content/library';
import { formatCount } from '@/domain/numberFormat';
import { getStarTotal } from '@/domain/progress';
import { useDisplay } from '@/hooks/useDisplay';
import { colors } from '@/theme/tokens';

const MAX_INLINE_NAME_LENGTH = 8;

export default function HomeHeader({ player }) {
  const navigation = useNavigation();
  const isGreetingInline = !useDisplay().isNarrow && player.name.length <= MAX_INLINE_NAME_LENGTH;
  const starTotal = getStarTotal(player, library.chapters);
  const greeting = <AppText variant="heading" role="heading">{`Hi, ${player.name}!`}</AppText>;

  return (
    <>
      <Row>
        <IconButton icon="menu" label="Menu" onPress={navigation.openDrawer} />
        <PressableSurface
          variant="plain"
          aria-label={`${player.name}: switch player`}
          onPress={navigation.popToTop}
        >
          <Avatar avatarId={player.avatarId} size={48} />
        </PressableSurface>
        <View style={styles.greeting}>{isGreetingInline && greeting}</View>
        <Chip
          icon="star"
          iconColor={colors.star}
          text={starTotal}
          label={formatCount(starTotal, 'star')}
        />
      </Row>
      {!isGreetingInline && greeting}
      <Row isSpread>
        <AppText variant="caption" color={colors.mutedText}>
          Your power-ups
        </AppText>
        <Row>
          {Object.entries(POWER_UP_DISPLAY).map(([type, { name, icon }]) => (
            <Chip
              key={type}
              icon={icon}
              text={player.powerUps[type]}
              label={`${name}: ${player.powerUps[type]}`}
            />
          ))}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});
