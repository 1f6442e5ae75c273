// An .xlsx or .ods file is a zip. It is unpacked here, because xlsx's own inflater has no size limit and
// can run for ever on damaged data.
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { MAX_UNZIPPED_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { checkCellCount } from './grid';
import { checkOpenDocument, roomInSheet } from './room';

const WORKBOOK_PART = /(?:^|\/)workbook\.(?:xml|bin)$|^content\.xml$/i;
const SHEET_PART = /worksheets\/[^/]+\.xml$/i;
// One character for each byte, which is quick, and enough to find tags by.
const AS_BYTES = true;
const DIRECTORY_ENTRY = { signature: 0x504b0102, checksumAt: 16, length: 46 };

function checkContents(bytes) {
  let [size, isWorkbook] = [0, false];
  unzipSync(bytes, {
    filter(part) {
      size += Math.max(part.originalSize, part.size);
      isWorkbook ||= WORKBOOK_PART.test(part.name);
      return false;
    },
  });
  if (!isWorkbook) throw new Refusal('importing.notSpreadsheet');
  if (size > MAX_UNZIPPED_BYTES) {
    throw new Refusal('importing.tooLargeUnzipped', { limit: MAX_UNZIPPED_BYTES / MEGABYTE });
  }
}

// Neither fflate nor xlsx checks a zip's checksums, and damaged data can inflate to other figures.
function checksumTest(bytes) {
  const { crc32 } = require('@exodus/bytes/crc.js');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const { signature, checksumAt, length } = DIRECTORY_ENTRY;
  const first = signature >>> 24;
  const listed = new Set();
  for (let at = 0; at >= 0 && at + length <= bytes.length; at = bytes.indexOf(first, at + 1)) {
    if (view.getUint32(at) === signature) listed.add(view.getUint32(at + checksumAt, true));
  }
  return (content) => listed.has(crc32(content) >>> 0);
}

/** The workbook's `parts` as `[name, bytes]`, once their size is known to be allowed. */
export function unpackWorkbook(bytes) {
  checkContents(bytes);
  const isIntact = checksumTest(bytes);
  let [room, hasFormulas] = [0, false];
  const parts = Object.entries(unzipSync(bytes)).map(([name, content]) => {
    if (!isIntact(content)) throw new Refusal('importing.damaged');
    if (name === 'content.xml') {
      const xml = strFromU8(content, AS_BYTES);
      if (!xml.includes(':spreadsheet')) throw new Refusal('importing.notSpreadsheet');
      checkOpenDocument(xml);
      hasFormulas = true;
    }
    if (!SHEET_PART.test(name)) return [name, content];
    const xml = strFromU8(content, AS_BYTES);
    checkCellCount((room += roomInSheet(xml)));
    hasFormulas ||= xml.includes('f>');
    // xlsx makes a cell for each one in a hyperlink's whole range. Links come after all the cells.
    const links = xml.includes('hyperlink') ? xml.search(/<(?:\w+:)?hyperlink/) : -1;
    return [name, links < 0 ? content : strToU8(xml.slice(0, links), AS_BYTES)];
  });
  // An OpenDocument file need not have styles, but xlsx insists on them.
  const lacks = (wanted) => !parts.some(([name]) => name === wanted);
  if (!lacks('content.xml') && lacks('styles.xml'))
    parts.push(['styles.xml', strToU8('<styles/>')]);
  return { parts, hasFormulas };
}
