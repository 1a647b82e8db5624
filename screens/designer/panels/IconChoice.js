import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { SPACE } from '../../../constants/layout';
import ChoiceTile from '../ChoiceTile';

/** A ChoiceTile of an icon over its label. */
export default function IconChoice({ icon, label, ...props }) {
  return (
    <ChoiceTile label={label} {...props}>
      <Icon name={icon} size={24} tone="accent" style={styles.icon} />
      <AppText variant="badge" centered style={styles.label}>
        {label}
      </AppText>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: SPACE.xs }, label: { marginVertical: 2 } });
