import type { ReactElement } from 'react';

import { useLocalizer } from '@/i18n/context';
import { createFileName } from '@/reports/fileName';
import { useServices } from '@/store/context';

import { FileActions } from './FileActions';

type Props = { title: string; mailBody: string; renderHtml(): string };

/** `title` is the e-mail's subject and, made valid, the PDF's file name. */
export function PdfActions({ title, mailBody, renderHtml }: Props): ReactElement {
  const { t } = useLocalizer();
  const { pdf } = useServices();

  return (
    <FileActions
      createFile={() => pdf.createPdf(renderHtml(), createFileName(title, 'pdf'))}
      mailMessage={{ subject: title, body: mailBody }}
      sendLabel={t('export.sendByMail')}
      saveLabel={t('export.savePdf')}
      failureTitle={t('export.pdfFailed')}
    />
  );
}
