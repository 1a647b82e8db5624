import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import TouchArea from '../../../components/TouchArea';
import { tintBorder } from '../../../constants/colors';
import { useTheme } from '../../../contexts/theme';
import { WHITE } from '../../../utils/colors/colors';
import { regionIn, shareOf } from '../../../utils/pdf/pageBoxes';
import { regionBetween } from '../../../utils/pdf/placement';

/** Lies over a page of `size`; a drag draws a region. */
export default function RegionOverlay({ size, region, onChange }) {
  const { colors } = useTheme();
  const corner = useRef(null);
  const box = region && regionIn(size, region);
  const look = { borderColor: colors.accentFill, backgroundColor: tintBorder(colors.accentFill) };

  return (
    <TouchArea
      label="Page to draw a region on"
      style={StyleSheet.absoluteFill}
      onStart={(point) => (corner.current = shareOf(size, point))}
      onMove={(point) => onChange(regionBetween(corner.current, shareOf(size, point)) ?? region)}
    >
      {box ? (
        <View
          style={[
            styles.box,
            look,
            { left: box.x, top: box.y, width: box.width, height: box.height },
          ]}
        />
      ) : null}
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 2,
    boxShadow: `0 0 0 1px ${WHITE}`,
    pointerEvents: 'none',
  },
});
