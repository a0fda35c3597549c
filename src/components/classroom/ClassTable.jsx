import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { ThemePicture } from '@/components/common/Artwork';
import Row from '@/components/common/Row';
import { getShortThemeTitle } from '@/components/progress/ThemeTabs';
import { library } from '@/content/library';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, raisedSurface, spacing, themeColors } from '@/theme/tokens';
import { getClassTableLayout } from './classTableLayout';
import ClassTableRow from './ClassTableRow';

function ThemeTitle({ theme }) {
  return (
    <AppText variant="tag" isBold color={themeColors[theme.id].main}>
      {getShortThemeTitle(theme)}
    </AppText>
  );
}

/** Names the pictures that head the columns of the compact table. */
function ThemeLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {library.themes.map((theme) => (
        <Row key={theme.id} style={styles.legendItem}>
          <ThemePicture themeId={theme.id} size={24} />
          <ThemeTitle theme={theme} />
        </Row>
      ))}
    </View>
  );
}

// Screen readers skip it, because each row's label names its columns.
function HeaderRow({ layout: { variant, columnWidth } }) {
  const columnStyle = [styles.columnHeader, { width: columnWidth }];
  return (
    <View aria-hidden style={styles.header}>
      <AppText variant="tag" isBold style={styles.playerHeader}>
        {variant === 'wide' ? 'Player' : 'Player and last played'}
      </AppText>
      {library.themes.map((theme) => (
        <View key={theme.id} style={columnStyle}>
          <ThemePicture themeId={theme.id} size={36} />
          {variant === 'wide' && <ThemeTitle theme={theme} />}
        </View>
      ))}
      {variant === 'wide' && (
        <View style={columnStyle}>
          <AppText variant="tag" isBold>
            Last played
          </AppText>
        </View>
      )}
    </View>
  );
}

export default function ClassTable({ players, onSelectPlayer }) {
  const layout = getClassTableLayout(useWindowDimensions().width, useDisplay().textScale);
  return (
    <>
      {layout.variant === 'compact' && <ThemeLegend />}
      <View style={styles.table}>
        {layout.variant !== 'stacked' && <HeaderRow layout={layout} />}
        {players.map((player) => (
          <ClassTableRow key={player.id} player={player} onSelect={onSelectPlayer} {...layout} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
  legendItem: { gap: spacing.tiny },
  table: { ...raisedSurface, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.small,
    backgroundColor: colors.layer1,
  },
  playerHeader: { flex: 1 },
  columnHeader: { alignItems: 'center' },
});
