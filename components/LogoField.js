import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../constants/layout';
import { WHITE } from '../utils/colors/colors';
import Button from './Button';
import Inline from './Inline';
import Labelled from './Labelled';
import StoredImage from './StoredImage';

/** An optional logo at `location`, shown on white as it prints. */
export default function LogoField({ location, hint, onPick, onRemove }) {
  return (
    <Labelled label="Logo" hint={hint}>
      {location ? (
        <Inline>
          <StoredImage location={location} label="The logo" style={styles.logo} />
          <Button grow compact variant="neutral" title="Change logo" onPress={onPick} />
          <Button
            grow
            compact
            variant="tinted"
            tone="danger"
            title="Remove logo"
            onPress={onRemove}
          />
        </Inline>
      ) : (
        <Button variant="dashed" icon="image-outline" title="Add a logo" onPress={onPick} />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.badge,
    backgroundColor: WHITE,
  },
});
