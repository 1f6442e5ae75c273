// An .xlsx file is a zip. It is unpacked here, because xlsx's own inflater has no size limit and
// can run for ever on damaged data.
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { MAX_UNZIPPED_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';

const WORKBOOK_PART = /(?:^|\/)workbook\.(?:xml|bin)$/i;
const SHEET_PART = /worksheets\/[^/]+\.xml$/i;
const END_OF_CELLS = 'sheetData>';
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

// After the cells come hyperlinks, and xlsx makes a cell for each one in a link's whole range.
function cellsOnly(xml) {
  const first = END_OF_CELLS.charCodeAt(0);
  for (let at = xml.lastIndexOf(first); at > 0; at = xml.lastIndexOf(first, at - 1)) {
    const end = at + END_OF_CELLS.length;
    if (strFromU8(xml.subarray(at, end), true) === END_OF_CELLS) return xml.subarray(0, end);
  }
  return xml;
}

/** The same workbook with nothing compressed, once its unzipped size is known to be allowed. */
export function inflateWorkbook(bytes) {
  checkContents(bytes);
  const isIntact = checksumTest(bytes);
  const parts = Object.entries(unzipSync(bytes)).map(([name, content]) => {
    if (!isIntact(content)) throw new Refusal('importing.damaged');
    return [name, SHEET_PART.test(name) ? cellsOnly(content) : content];
  });
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
