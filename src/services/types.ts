import type { ForecastDay, ReferencePayload } from '@/api/types.gen';
import type { Coordinates } from '@/domain/region';

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type ReferenceResult =
  | { status: 'received'; payload: ReferencePayload }
  | { status: 'notModified' }
  | { status: 'failed' };

export type ForecastResult =
  { status: 'received'; days: ForecastDay[]; attribution: string } | { status: 'failed' };

export type ApiClient = {
  fetchReference(sinceVersion: number): Promise<ReferenceResult>;
  fetchForecast(regionId: string): Promise<ForecastResult>;
};

export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'permanentlyDenied';

export type LocationService = {
  /** Requests foreground permission and reads one position. Rejects with a `LocationError`. */
  locate(): Promise<Coordinates>;
  getPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
};

/** A file in the app's cache directory. */
export type LocalFile = { uri: string; name: string; mimeType: string };

export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export type PdfService = {
  createPdf(html: string, fileName: string): Promise<LocalFile>;
};

export type MailService = {
  isAvailable(): Promise<boolean>;
  compose(message: { subject: string; body: string; attachment: LocalFile }): Promise<void>;
};

export type FileService = {
  createTextFile(text: string, fileName: string, mimeType: string): Promise<LocalFile>;
  /** Copies `file` into a directory that the user picks. */
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
  shareFile(file: LocalFile): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

/** Everything outside the JavaScript runtime. Each entry point passes its own implementation. */
export type Services = {
  storage: KeyValueStorage;
  api: ApiClient;
  location: LocationService;
  pdf: PdfService;
  mail: MailService;
  files: FileService;
  getNow(): Date;
  createId(): string;
  getLanguageCodes(): string[];
  playSuccessHaptic(): void;
};
