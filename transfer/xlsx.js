// Imported rather than required, xlsx comes without its code pages: 1 MB that only Excel 95 needs.
// Require this module on first use, to keep the rest out of start-up.
export { CFB, parse_zip as parseParts, read, SSF, utils, write } from 'xlsx';
