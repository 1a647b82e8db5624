import { StyleSheet } from 'react-native';
import StoredImage from '../../../components/StoredImage';
import { RADIUS } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';

/** A page or picture in a list. Its edge keeps white paper from vanishing into the card. */
export default function Thumbnail({ location }) {
  const { colors } = useTheme();
  const look = { borderColor: colors.border, backgroundColor: colors.field };
  return <StoredImage location={location} style={[styles.thumbnail, look]} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 64, borderWidth: 1, borderRadius: RADIUS.badge },
});
