import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** A phone redraws a whole Svg when any child changes, so each layer of the board has its own. */
export default function BoardLayer(svgProps) {
  return <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...svgProps} />;
}
