import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label = 'Search', value, onChangeText, ...props }) {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="muted" style={styles.icon} />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear"
            tone="muted"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: SPACE.md } });
