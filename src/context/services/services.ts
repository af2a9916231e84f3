import type { ComponentType } from 'react';
import type { ProFeature } from '../../utils/records/entitlement';
import type { WidgetSnapshot } from '../../utils/widgets/widgetSnapshot';
import type { BillingService } from './billing';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type FileKind = 'csv' | 'backup';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the file as UTF-8. Rejects when it is not valid UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Resolves with null when the user cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  /** Writes UTF-8 text where the share sheet can read it, and resolves with its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface PdfService {
  /** Renders HTML to a US Letter PDF and resolves with its URI. `fileName` has no extension. */
  createPdf(html: string, fileName: string): Promise<string>;
  PdfView: ComponentType<PdfViewProps>;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareService {
  shareFile(uri: string, mimeType: string): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}

export interface AdBannerProps {
  onLoad(): void;
  onFail(): void;
  /** The user tapped a promotion of this Pro feature. */
  onOpenOffer(feature: ProFeature): void;
}

export interface WidgetService {
  updateWidgets(snapshot: WidgetSnapshot): Promise<void>;
}

/** Everything the app takes from the platform. An entry point supplies all of it. */
export interface Services {
  storage: KeyValueStorage;
  billing: BillingService;
  AdBanner: ComponentType<AdBannerProps>;
  files: FileService;
  pdf: PdfService;
  share: ShareService;
  /** Resolves with a downscaled PNG or JPEG as a data URI, or with null when the user cancels. */
  imagePicker: { pickLogo(): Promise<string | null> };
  clipboard: { copyText(text: string): void };
  haptics: { play(feedback: 'warning' | 'success' | 'selection'): void };
  widgets: WidgetService;
  clock: { getNow(): Date };
}
