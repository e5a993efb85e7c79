import type { ComponentType, ReactElement } from 'react';
import type { InputMethod } from './inputMethod';

export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

/**
 * The device's SQLite database, which can be as old as 3.9: no UPSERT,
 * RETURNING, row values, window functions, JSON or FTS5, and at most 999
 * parameters. A statement that does not start with INSERT, UPDATE or DELETE
 * binds every parameter as text.
 */
export interface Database {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Closes and deletes the database file. The next call opens an empty one. */
  deleteFile(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One secret in the device's secure storage. */
export interface CredentialStore {
  /** Rejects when the entry exists but cannot be decrypted. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface Clipboard {
  /** Resolves to null when the clipboard holds no text. */
  readText(): Promise<string | null>;
}

export interface Recording {
  appendToForm(form: FormData, fieldName: string): void;
}

export interface AudioRecorder {
  /** `onLevel` receives the peak level in dBFS (-160 to 0) about every 100 ms. */
  startRecording(onLevel: (decibels: number) => void): Promise<void>;
  /** Call it only after `startRecording` resolves. Rejects if no audio was captured. */
  stopRecording(): Promise<Recording>;
  deleteRecordings(): Promise<void>;
}

export interface MicrophonePermission {
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt, which can hide the keyboard. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Calls `listener` soon with the current value, and again on each change. */
export interface Observable<Value> {
  subscribe(listener: (value: Value) => void): () => void;
}

export interface AppLinks {
  /** Needs an Activity: call it only from the app's root component. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
  /** Opens the app at a `replydeck://` URL. Works from the keyboard. */
  openUrl(url: string): Promise<void>;
}

export interface SkeletonProps {
  backgroundColor: string;
  highlightColor: string;
  isAnimated: boolean;
  /** Plain `View` elements; those without children are drawn as bars. */
  children: ReactElement;
}

export interface PlatformServices {
  apiBaseUrl: string;
  database: Database;
  keyValueStore: KeyValueStore;
  credentialStore: CredentialStore;
  clipboard: Clipboard;
  audioRecorder: AudioRecorder;
  microphonePermission: MicrophonePermission;
  inputMethod: InputMethod;
  appLinks: AppLinks;
  /** True while the device has a network connection. */
  networkStatus: Observable<boolean>;
  /** True while the app's Activity is resumed. The keyboard alone does not count. */
  foregroundStatus: Observable<boolean>;
  Skeleton: ComponentType<SkeletonProps>;
}
