import type { PickedFile, Services } from '@/services/types';

import { showOutput } from './outputPanel';

function createBlobUrl(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** The "PDF" holds the HTML that a phone would print. */
export function createFakeFileServices(
  scenario: URLSearchParams,
): Pick<Services, 'pdf' | 'mail' | 'files'> {
  return {
    pdf: {
      async createPdf(html, name) {
        if (scenario.get('pdf') === 'failed')
          throw new Error('The scenario pdf=failed rejects createPdf');
        if (scenario.get('pdf') === 'pending') return new Promise(() => undefined);
        return { uri: createBlobUrl(html, 'text/html'), name, mimeType: 'application/pdf' };
      },
    },
    mail: {
      isAvailable: async () => scenario.get('mail') !== 'unavailable',
      compose: async ({ subject, body, attachment }) =>
        showOutput(['Mail composer', `Subject: ${subject}`, body], attachment),
    },
    files: {
      createTextFile: async (text, name, mimeType) => ({
        uri: createBlobUrl(text, 'text/plain'),
        name,
        mimeType,
      }),
      async saveFile(file) {
        showOutput(['Saved file'], file);
        return 'saved';
      },
      shareFile: async (file) => showOutput(['Share sheet'], file),
      pickFile,
    },
  };
}
