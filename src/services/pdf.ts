import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

import type { PdfService } from './types';

const A4_POINTS = { width: 595, height: 842 };

// iOS reads `margins`. Android ignores it and reads the same 14 mm from the HTML's @page rule.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export const pdfService: PdfService = {
  async createPdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    // expo-print names the file by a UUID, which the recipient would see.
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name: fileName, mimeType: 'application/pdf' };
  },
};
