import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_SHORTCUT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { countCodePoints, truncateCodePoints } from '../utils/text';
import type { TemplateDraft } from './records';

export type TemplateErrors = Partial<
  Record<'title' | 'body' | 'shortcut', string>
>;

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

function validateText(
  text: string,
  maxLength: number,
  blankMessage: string,
): string | null {
  if (text.trim() === '') {
    return blankMessage;
  }
  if (countCodePoints(text) > maxLength) {
    return `Use ${maxLength} characters or fewer`;
  }
  if (UNSTORABLE_CHARACTER.test(text)) {
    return 'Remove the characters that can’t be displayed';
  }
  return null;
}

/** Returns the stored form of a typed shortcut, which is empty for none. */
export function normalizeShortcut(text: string): string {
  return text.trim().replace(/^\/+/, '');
}

function validateShortcut(shortcut: string): string | null {
  if (shortcut === '') {
    return null;
  }
  const spaceMessage = 'A shortcut can’t contain spaces';
  return /\s/.test(shortcut)
    ? spaceMessage
    : validateText(shortcut, MAX_SHORTCUT_LENGTH, spaceMessage);
}

/** Returns a message for each invalid field. */
export function validateTemplate(
  draft: Pick<TemplateDraft, 'title' | 'body' | 'shortcut'>,
): TemplateErrors {
  const messages = {
    title: validateText(draft.title.trim(), MAX_TITLE_LENGTH, 'Enter a title'),
    body: validateText(draft.body, MAX_BODY_LENGTH, 'Enter a message'),
    shortcut: validateShortcut(normalizeShortcut(draft.shortcut)),
  };
  return Object.fromEntries(
    Object.entries(messages).filter(([, message]) => message !== null),
  );
}

function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function validateCategoryName(
  name: string,
  siblingNames: readonly string[],
): string | null {
  if (siblingNames.map(getNameKey).includes(getNameKey(name))) {
    return 'A category with this name is already here';
  }
  return validateText(name.trim(), MAX_CATEGORY_NAME_LENGTH, 'Enter a name');
}

/** Catches slips before a request. Only the server knows whether an account exists. */
export function validateEmail(email: string): string | null {
  return /^[^\s@]+@[^\s@]+$/.test(email.trim())
    ? null
    : 'Enter your work email, like name@company.com';
}

export function getConflictedCopyTitle(title: string): string {
  const suffix = ' (conflicted copy)';
  const maxLength = MAX_TITLE_LENGTH - suffix.length;
  return truncateCodePoints(title, maxLength).trimEnd() + suffix;
}
