import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import Icon from '@/components/common/Icon';
import PressableSurface from '@/components/common/PressableSurface';
import { getSpokenText } from '@/domain/spokenText';
import { colors, radii } from '@/theme/tokens';

// On a 320 pt screen the mat extends into the margins, so that regions keep their 44 pt.
const MAT_INSET = 8;

const MARKS = {
  selected: { color: colors.selection, icon: 'radio-button-checked' },
  correct: { color: colors.success, icon: 'check-circle' },
  incorrect: { color: colors.error, icon: 'cancel' },
};

function getRegionStyle(region, figure) {
  return {
    position: 'absolute',
    left: `${(region.x / figure.width) * 100}%`,
    top: `${(region.y / figure.height) * 100}%`,
    width: `${(region.width / figure.width) * 100}%`,
    height: `${(region.height / figure.height) * 100}%`,
  };
}

function RegionMark({ mark }) {
  const { color, icon } = MARKS[mark];
  return (
    <>
      <View style={[styles.mark, { borderColor: color }]} />
      <View style={styles.markIcon}>
        <Icon name={icon} size={20} color={color} />
      </View>
    </>
  );
}

/**
 * A figure with its regions laid over it as views, because `onPress` on SVG shapes is unreliable
 * on Android and invisible to screen readers.
 * @param {object} props.marksByRegionId Values are keys of MARKS.
 * @param {(regionId: string) => void} [props.onSelect] Without it, the figure is only shown.
 */
export default function TapFigure({ figure, marksByRegionId = {}, onSelect }) {
  function renderRegion(region) {
    const style = getRegionStyle(region, figure);
    const mark = marksByRegionId[region.id];
    const content = mark && <RegionMark mark={mark} />;
    if (!onSelect) {
      return (
        <View key={region.id} style={style}>
          {content}
        </View>
      );
    }
    return (
      <PressableSurface
        key={region.id}
        variant="plain"
        role="radio"
        aria-label={getSpokenText(region.label)}
        aria-checked={mark === 'selected'}
        onPress={() => onSelect(region.id)}
        style={style}
      >
        {content}
      </PressableSurface>
    );
  }

  return (
    <View style={[styles.mat, onSelect && { minWidth: figure.width + 2 * MAT_INSET }]}>
      <View style={{ aspectRatio: figure.width / figure.height }}>
        <View
          accessible
          role="img"
          aria-label={getSpokenText(figure.altText)}
          style={StyleSheet.absoluteFill}
        >
          <SvgXml xml={figure.svg} width="100%" height="100%" />
        </View>
        {figure.regions.map(renderRegion)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mat: {
    width: '100%',
    alignSelf: 'center',
    padding: MAT_INSET - 2,
    borderWidth: 2,
    borderRadius: radii.medium,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  mark: { flex: 1, borderWidth: 3, borderRadius: radii.small },
  markIcon: {
    position: 'absolute',
    top: -8,
    right: -8,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
