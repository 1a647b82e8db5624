import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/layout';
import { useToastFloor } from '../hooks/useToastFloor';

/** The row of main buttons at the foot of a page or sheet, which toasts keep clear of. */
export default function Footer({ style, children }) {
  const onLayout = useToastFloor(useSafeAreaInsets().bottom);
  return (
    <View style={[styles.footer, style]} onLayout={onLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
