// A PDF on a phone: rendered from HTML by the system, then shared under a proper name.
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareProducedFile } from './files';

const MARGIN = 40;
// A4, in points. Only iOS reads `margins`; Android takes them from the page's own `@page` rule.
const PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

export const sharePdf = ({ name, html }) =>
  shareProducedFile({ name, mimeType: 'application/pdf' }, async (file) => {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    await new File(uri).move(file);
  });
