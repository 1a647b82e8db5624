import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import { SPACE } from '../../constants/layout';
import { copyText } from '../../stores/deliver';
import { rgbText } from '../../utils/colors/sampling';
import ColorChip from './ColorChip';

/** The colour under the loupe, as HEX and RGB that can be copied. */
export default function ColorReading({ hex }) {
  const readings = [
    { name: 'HEX', shown: hex, copied: hex },
    { name: 'RGB', shown: rgbText(hex), copied: `rgb(${rgbText(hex)})` },
  ];
  return (
    <Card style={styles.card}>
      <ColorChip hex={hex} size={64} />
      <View style={styles.fill}>
        {readings.map(({ name, shown, copied }) => (
          <Inline key={name}>
            <AppText variant="badge" tone="muted">
              {name}
            </AppText>
            <AppText variant="value" mono selectable style={styles.fill}>
              {shown}
            </AppText>
            <IconButton
              icon="copy-outline"
              size={20}
              tone="accent"
              label={`Copy ${name}`}
              onPress={() => copyText(copied, `Copied ${copied}`)}
            />
          </Inline>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  fill: { flex: 1 },
});
