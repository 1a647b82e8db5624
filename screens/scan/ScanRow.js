import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import { copyText } from '../../stores/deliver';
import { CODE_FORMATS } from '../../utils/codes/formats';
import { CONTENT_TYPES, describePayload, parsePayload } from '../../utils/payloads/contentTypes';

/** One code in a list of those just found. */
export default function ScanRow({ code: { format, text }, leading, onPress }) {
  const { label, icon, tone } = CONTENT_TYPES[parsePayload(text).type];
  const title = describePayload(text);
  return (
    <ListCard
      leading={leading ?? <IconTile icon={icon} tone={tone} />}
      title={title}
      titleLines={2}
      badges={
        <>
          <Badge label={CODE_FORMATS[format].label} />
          <Badge label={label} tone={tone} />
        </>
      }
      trailing={
        <IconButton
          icon="copy-outline"
          tone="muted"
          label={`Copy ${title}`}
          onPress={() => copyText(text)}
        />
      }
      onPress={onPress}
    />
  );
}
