import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import PressableSurface from '@/components/common/PressableSurface';
import { getShortThemeTitle } from '@/components/progress/ThemeTabs';
import { library } from '@/content/library';
import { getClassRow } from '@/domain/classProgress';
import { formatDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import { colors, spacing, themeColors } from '@/theme/tokens';

function getThemeCells({ themePercentages }) {
  return library.themes.map((theme) => {
    const percentage = themePercentages[theme.id];
    return {
      value: `${percentage}%`,
      label: `${getShortThemeTitle(theme)} ${percentage}%`,
      color: percentage > 0 ? themeColors[theme.id].main : colors.mutedText,
      isBold: percentage > 0,
    };
  });
}

function getAlertText({ needsAdult, needCount }) {
  if (needsAdult) return 'Time to step in';
  return needCount > 0 ? formatCount(needCount, 'need') : null;
}

/** One text element per cell and no images, because up to 50 rows mount at once. */
function ClassTableRow({ player, variant, columnWidth, onSelect }) {
  const row = getClassRow(player, library);
  const cells = getThemeCells(row);
  const alertText = getAlertText(row);
  const dateText = row.lastPlayed ? formatDate(row.lastPlayed) : 'Not started';
  const dateLabel = row.lastPlayed ? `Last played ${dateText}` : dateText;
  const labelParts = [player.name, alertText, ...cells.map((cell) => cell.label), dateLabel];
  const isStacked = variant === 'stacked';
  const columnProps = { variant: 'tag', isCentered: !isStacked, style: { width: columnWidth } };

  return (
    <PressableSurface
      variant="plain"
      aria-label={labelParts.filter(Boolean).join('. ')}
      accessibilityHint="Opens this player’s overview"
      onPress={() => onSelect(player.id)}
      style={[styles.row, !isStacked && styles.tableRow, row.needsAdult && styles.highlightedRow]}
    >
      <View style={!isStacked && styles.playerCell}>
        <AppText variant="smallLabel">{player.name}</AppText>
        {variant !== 'wide' && (
          <AppText variant="tag" color={colors.mutedText}>
            {isStacked ? dateLabel : dateText}
          </AppText>
        )}
        {alertText && (
          <AppText
            variant="tag"
            isBold={row.needsAdult}
            color={row.needsAdult ? colors.error : colors.primary}
          >
            {alertText}
          </AppText>
        )}
      </View>
      <View style={[styles.cells, isStacked && styles.stackedCells]}>
        {cells.map(({ label, value, color, isBold }) => (
          <AppText key={label} color={color} isBold={isBold} {...columnProps}>
            {isStacked ? label : value}
          </AppText>
        ))}
        {variant === 'wide' && <AppText {...columnProps}>{dateText}</AppText>}
      </View>
    </PressableSurface>
  );
}

export default memo(ClassTableRow);

const styles = StyleSheet.create({
  row: {
    rowGap: spacing.tiny,
    padding: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.layer4,
  },
  tableRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.tiny },
  highlightedRow: { backgroundColor: colors.clueTint },
  playerCell: { flex: 1 },
  cells: { flexDirection: 'row' },
  stackedCells: { flexWrap: 'wrap', columnGap: spacing.medium },
});
