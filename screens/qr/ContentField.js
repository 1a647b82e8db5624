import { Controller } from 'react-hook-form';
import { Platform } from 'react-native';
import ChipGroup from '../../components/ChipGroup';
import FormField from '../../components/FormField';
import SwitchRow from '../../components/SwitchRow';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  url: { ...VERBATIM, keyboardType: 'url' },
  email: { ...VERBATIM, keyboardType: 'email-address' },
  phone: { keyboardType: 'phone-pad' },
  // Android's numeric pad has a minus and a point; iOS has both only on this one.
  signed: {
    ...VERBATIM,
    keyboardType: Platform.select({ android: 'numeric', ios: 'numbers-and-punctuation' }),
  },
  name: { autoCapitalize: 'words', autoCorrect: false },
  verbatim: VERBATIM,
};

/** One field of a content type's form, from its descriptor. */
export default function ContentField({ control, descriptor }) {
  const { name, label, kind, keyboard, placeholder, options } = descriptor;
  if (kind === 'choice' || kind === 'switch') {
    const render = ({ field: { value, onChange } }) =>
      kind === 'choice' ? (
        <ChipGroup label={label} options={options} value={value} onChange={onChange} />
      ) : (
        <SwitchRow title={label} value={value} onChange={onChange} />
      );
    return <Controller control={control} name={name} render={render} />;
  }
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      placeholder={placeholder}
      multiline={kind === 'multiline'}
      secret={kind === 'secret'}
      {...KEYBOARDS[keyboard]}
    />
  );
}
