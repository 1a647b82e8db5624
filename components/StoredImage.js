import { Image, View } from 'react-native';
import { useFileUri } from '../hooks/useFileUri';

/** A picture from a sandbox path or a URI. */
export default function StoredImage({ location, label, resizeMode = 'contain', style, ...props }) {
  const uri = useFileUri(location);
  if (!uri) return <View style={style} />;
  // On Android, 'resize' decodes a photo at the size of its view.
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      accessible={Boolean(label)}
      resizeMode={resizeMode}
      resizeMethod="resize"
      style={style}
      {...props}
    />
  );
}
