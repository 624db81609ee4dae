import type { Authenticator } from './authenticator';
import type { CommandClient, MediaStore, RemoteDatabase } from './backend';
import type { CaptureServices } from './capture';
import type { Diagnostics } from './diagnostics';
import type { DocumentExchange } from './documents';
import type { PdfViewer, Printer } from './printing';
import type { FileStore, KeyValueStorage } from './storage';
import type { SystemServices } from './system';

export interface BackendServices {
  authenticator: Authenticator;
  commands: CommandClient;
  remoteDatabase: RemoteDatabase;
  mediaStore: MediaStore;
  diagnostics: Diagnostics;
}

export interface DeviceServices extends SystemServices {
  storage: KeyValueStorage;
  files: FileStore;
  documents: DocumentExchange;
  capture: CaptureServices;
  printer: Printer;
  PdfViewer: PdfViewer;
}

/** Everything external. An entry point builds it; components read it from a context, thunks as an argument. */
export type Services = BackendServices & DeviceServices;
