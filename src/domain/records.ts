import type { EmojiRange, Tone } from '../constants/options';

export type Scope = 'personal' | 'company';
export type Role = 'member' | 'manager';
export type TemplateSource = 'manual' | 'ai';

export type SyncState =
  'synced' | 'pendingCreate' | 'pendingUpdate' | 'pendingDelete';

export interface Account {
  userId: string;
  email: string;
  displayName: string;
  companyName: string;
  role: Role;
}

export interface Category {
  id: string;
  scope: Scope;
  parentId: string | null;
  name: string;
  sortIndex: number;
  /** Identifies the version that an edit is made on. */
  updatedAt: string;
  isPending: boolean;
}

export interface Template {
  id: string;
  scope: Scope;
  categoryId: string | null;
  title: string;
  body: string;
  /** Without the leading slash. */
  shortcut: string | null;
  source: TemplateSource;
  /** Identifies the version that an edit is made on. */
  updatedAt: string;
  isFavorite: boolean;
  isPending: boolean;
}

/** The editor's fields, as typed. */
export interface TemplateDraft extends Pick<
  Template,
  'scope' | 'categoryId' | 'title' | 'body' | 'source'
> {
  /** Empty for a template without a shortcut. */
  shortcut: string;
}

export interface Preferences {
  tone: Tone;
  outputLanguage: string;
  emojiRange: EmojiRange;
}

export function canEditScope(account: Account | null, scope: Scope): boolean {
  return (
    account !== null && (scope === 'personal' || account.role === 'manager')
  );
}

export const DEFAULT_PREFERENCES: Preferences = {
  tone: 'neutral',
  outputLanguage: 'en',
  emojiRange: 'few',
};

export interface Session {
  sessionToken: string;
  expiresAt: string;
}

/** A message for a toast. */
export interface Notice {
  kind: 'info' | 'error';
  title: string;
  message: string;
}
