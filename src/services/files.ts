import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { FileService } from './types';

// The directory picker rejects on cancel, with the first code on iOS and the second on Android.
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let name = fileName;
  for (let suffix = 2; usedNames.has(name); suffix += 1) {
    name = fileName.replace(/\.\w+$/, ` (${suffix})$&`);
  }
  return name;
}

export const fileService: FileService = {
  async createTextFile(text, fileName, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return { uri: file.uri, name: fileName, mimeType };
  },

  async saveFile({ uri, name, mimeType }) {
    const directory = await pickDirectory();
    if (directory === null) return 'cancelled';

    const bytes = await new File(uri).bytes();
    directory.createFile(findUnusedName(directory, name), mimeType).write(bytes);
    return 'saved';
  },

  shareFile: ({ uri, name, mimeType }) => Sharing.shareAsync(uri, { mimeType, dialogTitle: name }),

  async pickFile() {
    // No MIME filter: mail and cloud apps often label a JSON file as octet-stream or plain text.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
