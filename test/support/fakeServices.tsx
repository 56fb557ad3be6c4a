import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PageSize } from '@/lib/pdf/pageSize';
import type { KeyValueStore } from '@/lib/storage/types';
import type {
  HtmlPreviewProps,
  LogoPickResult,
  PickedDocument,
  Services,
  SharedFileKind,
  SystemBarsProps,
} from '@/providers/services/types';

import { createMemoryFileStore } from './memoryFileStore';
import { createSqliteConnection } from './sqliteConnection';

function createMemoryKeyValueStore() {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  } satisfies KeyValueStore;
}

function createFakeKeepAwake() {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: jest.fn((tag: string) => void activeTags.add(tag)),
    deactivate: jest.fn((tag: string) => void activeTags.delete(tag)),
  };
}

function createFakeBrightness() {
  let isMaximized = false;
  return {
    isMaximized: () => isMaximized,
    maximize: jest.fn(() => void (isMaximized = true)),
    restore: jest.fn(() => void (isMaximized = false)),
  };
}

/** Tests read the HTML from the `html` prop of the labelled element. */
function FakeHtmlPreview({ onLoad, ...props }: HtmlPreviewProps) {
  const reportLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => reportLoad(), [props.html]);
  return <View accessible {...props} />;
}

/** Tests read the props of the element whose test ID is `system-bars`. */
function FakeSystemBars(props: SystemBarsProps) {
  return <View testID="system-bars" {...props} />;
}

function createDefaultServices() {
  const files = createMemoryFileStore();
  // Closing would discard the in-memory database, which must outlive a restart.
  const connection = { ...createSqliteConnection(), closeAsync: async () => {} };

  return {
    appVersion: '1.0.0',
    createId: (): string => randomUUID(),
    getRegion: () => ({ regionCode: 'US', isMetric: false }),
    hideSplashScreen: jest.fn(),
    openDatabase: jest.fn(async () => connection),
    readAssetBase64: jest.fn(async (_moduleId: number) => btoa('asset')),
    keyValueStore: createMemoryKeyValueStore(),
    files,
    haptics: { playKeyPress: jest.fn(), playStep: jest.fn(), playStatus: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    brightness: createFakeBrightness(),
    logoPicker: {
      pickLogo: jest.fn(async (): Promise<LogoPickResult> => ({ status: 'canceled' })),
      openSystemSettings: jest.fn(),
    },
    documentPicker: { pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null) },
    printer: {
      // The "PDF" holds the HTML, so that `files.readText` shows what was printed.
      printToFile: jest.fn(async (html: string, _page: PageSize) =>
        files.createTemporaryFile(html),
      ),
      print: jest.fn(async (_html: string, _page: PageSize) => {}),
    },
    sharing: {
      isAvailable: jest.fn(async () => true),
      shareFile: jest.fn(async (_uri: string, _kind: SharedFileKind) => {}),
    },
    HtmlPreview: FakeHtmlPreview,
    SystemBars: FakeSystemBars,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** A phone in the US with empty storage, whose pickers are canceled until a test mocks a result. */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  return Object.assign(createDefaultServices(), overrides);
}

/** A phone in Australia. */
export function createMetricServices() {
  return createFakeServices({ getRegion: () => ({ regionCode: 'AU', isMetric: true }) });
}
