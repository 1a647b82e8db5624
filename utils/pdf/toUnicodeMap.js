const ENTRIES_PER_BLOCK = 100;

export const hex4 = (value) => value.toString(16).padStart(4, '0');

const utf16 = (text) => text.replace(/[^]/g, (unit) => hex4(unit.charCodeAt(0)));

/** The CMap that tells PDF readers what text each code stands for. Code n is `texts[n - 1]`. */
export function toUnicodeMap(texts) {
  const entries = texts.flatMap((text, i) => (text ? `<${hex4(i + 1)}> <${utf16(text)}>` : []));
  const blocks = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_BLOCK) {
    const block = entries.slice(start, start + ENTRIES_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}
