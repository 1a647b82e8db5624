import { useController } from 'react-hook-form';
import Card from '../../components/Card';
import OptionTiles from '../../components/codeEditor/OptionTiles';
import Icon from '../../components/Icon';
import { contentFieldsOf } from '../../utils/codes/qrForm';
import { CONTENT_TYPES, CREATABLE_TYPES } from '../../utils/payloads/contentTypes';
import ContentField from './ContentField';
import EncryptCard from './EncryptCard';

const TYPES = CREATABLE_TYPES.map((value) => ({
  value,
  label: CONTENT_TYPES[value].label,
  picture: (color) => <Icon name={CONTENT_TYPES[value].icon} color={color} />,
}));

/** The choice of content type, that type's fields, and Encrypt. */
export default function QrForm({ content: { control, values } }) {
  const { field: type } = useController({ control, name: 'type' });
  return (
    <>
      <Card>
        <OptionTiles
          label="Content type"
          hideLabel
          columns={4}
          options={TYPES}
          value={type.value}
          onChange={type.onChange}
        />
        {contentFieldsOf(values).map((descriptor) => (
          <ContentField key={descriptor.name} control={control} descriptor={descriptor} />
        ))}
      </Card>
      <EncryptCard control={control} />
    </>
  );
}
