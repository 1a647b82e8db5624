import FormField from '../../components/FormField';

/** The name, address and tax ID of a seller or a buyer. */
export default function PartyFields({ control, prefix = '', nameLabel }) {
  const field = (name) => ({ control, name: prefix + name });
  return (
    <>
      <FormField {...field('name')} label={nameLabel} autoCapitalize="words" />
      <FormField {...field('address')} label="Address" autoCapitalize="words" multiline />
      <FormField
        {...field('taxId')}
        label="Tax ID"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
