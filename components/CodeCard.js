import { CODE_FORMATS } from '../utils/codes/formats';
import { titleOf } from '../utils/library/filters';
import { CONTENT_TYPES } from '../utils/payloads/contentTypes';
import { whenText } from '../utils/words';
import Badge from './Badge';
import CodePreview from './CodePreview';
import ListCard from './ListCard';

/** A CodeItem as a row of a list. */
export default function CodeCard({ code, ...props }) {
  const type = CONTENT_TYPES[code.contentType];
  const showsType = type && (code.kind === 'qr' || code.contentType !== 'text');
  const origin = code.source === 'scanned' ? 'Scanned' : 'Created';
  return (
    <ListCard
      leading={<CodePreview code={code} width={60} />}
      title={titleOf(code)}
      badges={
        <>
          <Badge label={CODE_FORMATS[code.format]?.label ?? code.format} />
          {showsType ? <Badge label={type.label} icon={type.icon} tone={type.tone} /> : null}
        </>
      }
      caption={`${origin} · ${whenText(code.createdAt)}`}
      {...props}
    />
  );
}
