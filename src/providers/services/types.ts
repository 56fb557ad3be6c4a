import type { ComponentType } from 'react';

import type { PageSize } from '@/lib/pdf/pageSize';
import type { Region } from '@/lib/settings/types';
import type { FileStore, KeyValueStore, SqlConnection } from '@/lib/storage/types';

export interface Haptics {
  playKeyPress(): void;
  playStep(): void;
  playStatus(status: 'pass' | 'fail'): void;
}

/** The screen stays awake while at least one tag is active. */
export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

/**
 * Both methods are idempotent. iOS brightness is system-wide, so the caller must call `restore`
 * as soon as the app state leaves `active`.
 */
export interface Brightness {
  maximize(): void;
  restore(): void;
}

export type LogoPickResult =
  { status: 'picked'; pngBase64: string } | { status: 'denied' } | { status: 'canceled' };

export interface LogoPicker {
  /** Scales the image down to at most 512 px a side. Rejects when it cannot be decoded. */
  pickLogo(): Promise<LogoPickResult>;
  openSystemSettings(): void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the picker's temporary copy. The caller must call it, even without reading. */
  discardCopy(): void;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

/** Pages have no margins: the HTML supplies its own. */
export interface Printer {
  /** Resolves to the URI of a temporary PDF, for `FileStore.moveFromUri`. */
  printToFile(html: string, page: PageSize): Promise<string>;
  /** Also resolves when the user cancels the print dialog. */
  print(html: string, page: PageSize): Promise<void>;
}

export type SharedFileKind = 'pdf' | 'json';

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** `uri` comes from `FileStore.getUri`. Also resolves when the user dismisses the sheet. */
  shareFile(uri: string, kind: SharedFileKind): Promise<void>;
}

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
  /** Called each time that `html` has loaded. */
  onLoad?: () => void;
}

export interface SystemBarsProps {
  /** The color of the icons and text: `light` suits a dark background. */
  contentStyle: 'light' | 'dark';
  backgroundColor: string;
}

/** Everything the app needs from the device. Methods that return void never throw. */
export interface Services {
  appVersion: string;
  createId(): string;
  getRegion(): Region;
  hideSplashScreen(): void;
  openDatabase(): Promise<SqlConnection>;
  /** `moduleId` is the value of an imported asset file. */
  readAssetBase64(moduleId: number): Promise<string>;
  keyValueStore: KeyValueStore;
  files: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  brightness: Brightness;
  logoPicker: LogoPicker;
  documentPicker: DocumentPicker;
  printer: Printer;
  sharing: Sharing;
  /** Fills its parent. Runs no script and follows no link. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  SystemBars: ComponentType<SystemBarsProps>;
}
