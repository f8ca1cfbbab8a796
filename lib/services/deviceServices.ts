import type { ComponentType } from 'react';

/** A file in the app's cache directory. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  createFile: (name: string, mimeType: string, bytes: Uint8Array) => Promise<LocalFile>;
  shareFile: (file: LocalFile) => Promise<void>;
  /** Saves a copy of `file` through the system's save dialog. Resolves to false when the user cancels. */
  saveFile: (file: LocalFile) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Returns the file at `uri`, which another app handed to this one. It can be read once. */
  openIncomingFile: (uri: string) => PickedFile;
}

export interface PdfViewProps {
  file: LocalFile;
  onError: () => void;
}

export interface PrintService {
  createPdf: (name: string, html: string) => Promise<LocalFile>;
  printPdf: (file: LocalFile) => Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
}

export interface HapticsService {
  playFeedback: (kind: 'success' | 'warning' | 'error') => void;
}

export interface ClipboardService {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

/** `muted` is a permission whose alert channel is off, and `inexact` one with which Android may deliver an hour late. */
export type NotificationPermission = 'granted' | 'inexact' | 'muted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  at: Date;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any scheduled notification with the same id. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Returns the notifications that have not been delivered, including overdue ones. */
  listScheduled: () => Promise<Pick<ScheduledNotification, 'id' | 'at'>[]>;
  cancelNotification: (id: string) => Promise<void>;
  openSettings: (page: 'notifications' | 'alarms') => Promise<void>;
}

export interface SpeechService {
  hasVoice: () => Promise<boolean>;
  speakText: (text: string) => Promise<'done' | 'stopped' | 'failed'>;
  stopSpeech: () => Promise<void>;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
