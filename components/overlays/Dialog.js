import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import TextField from '../TextField';
import Centered from './Centered';

function Question({ label, initial, validate, confirmLabel, input, close }) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState();

  function submit() {
    const problem = validate?.(text.trim());
    if (problem) setError(problem);
    else close(text.trim());
  }

  function change(typed) {
    setText(typed);
    setError(undefined);
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        onChangeText={change}
        onSubmitEditing={submit}
        {...input}
      />
      <Button title={confirmLabel} repeatable onPress={submit} />
    </>
  );
}

export default function Dialog({
  title,
  message,
  icon,
  tone,
  options = [],
  field,
  cancelLabel,
  close,
}) {
  const opacity = useEntrance(120);
  const dismiss = () => close(null);

  useEffect(() => {
    if (!field) Keyboard.dismiss();
  }, [field]);

  return (
    <Centered
      role="alertdialog"
      aria-label={title ?? message}
      opacity={opacity}
      onDismiss={dismiss}
    >
      {icon ? (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={64} />
        </View>
      ) : null}
      {title ? (
        <AppText variant="sheetTitle" role="heading" centered>
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText tone={title ? 'muted' : 'text'} centered>
          {message}
        </AppText>
      ) : null}
      {field ? <Question {...field} close={close} /> : null}
      {options.map(({ label, value, ...look }) => (
        <Button key={label} title={label} onPress={() => close(value)} {...look} />
      ))}
      <Button title={cancelLabel} variant="neutral" onPress={dismiss} />
    </Centered>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center' } });
