import * as MailComposer from 'expo-mail-composer';

import type { MailService } from './types';

export const mailService: MailService = {
  isAvailable: () => MailComposer.isAvailableAsync(),

  // The result is dropped, because Android reports `sent` even for a discarded message.
  async compose({ subject, body, attachment }) {
    await MailComposer.composeAsync({ subject, body, attachments: [attachment.uri] });
  },
};
