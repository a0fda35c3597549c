import { StyleSheet, View } from 'react-native';
import { createRange } from '@/domain/collections';
import { MAX_STAR_COUNT } from '@/domain/quizStars';
import { colors } from '@/theme/tokens';
import Icon from './Icon';

export function getStarLabel(starCount) {
  return `${starCount} of ${MAX_STAR_COUNT} stars`;
}

export default function StarRating({ starCount, size = 20 }) {
  return (
    <View accessible role="img" aria-label={getStarLabel(starCount)} style={styles.row}>
      {createRange(MAX_STAR_COUNT).map((index) => (
        <Icon
          key={index}
          name={index < starCount ? 'star' : 'star-border'}
          color={index < starCount ? colors.star : colors.emptyStar}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
