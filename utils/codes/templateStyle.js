import { qrStyleOf } from '../canvas/withCode';
import { DEFAULT_STYLE } from '../records/codeItem';

// A template sets a code's look. The logo and the error-correction level stay the user's.

// Every key is present, so that laying one style over another leaves nothing of the old one.
const complete = (style) => ({ gradient: null, eyeColor: null, ...DEFAULT_STYLE, ...style });

export function styleInTemplate({ logoUri, ecLevel } = {}, canvas) {
  const look = complete(qrStyleOf(canvas));
  return { ...look, logoUri: logoUri ?? look.logoUri, ecLevel: ecLevel ?? look.ecLevel };
}

/** Back to the `earlier` style, since a template's may rely on the design behind the code. */
export const styleOutOfTemplate = ({ logoUri, ecLevel }, earlier) => ({
  ...complete(earlier),
  logoUri,
  ecLevel,
});
