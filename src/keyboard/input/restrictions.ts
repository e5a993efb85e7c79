import type { EditorField } from './EditorField';
import type { PanelName } from './panel';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn' | 'expired';

/** Why some toolbar actions are off. `starting`: the field or the session is not known yet. */
export type Restriction =
  'starting' | 'locked' | 'signedOut' | 'expired' | 'private';

type ToolbarAction = PanelName | 'paste' | 'settings';

const ALLOWED_ACTIONS: Record<Restriction, readonly ToolbarAction[]> = {
  starting: [],
  locked: [],
  signedOut: ['settings'],
  expired: ['settings'],
  private: ['templates', 'settings'],
};

export function getRestriction(
  field: EditorField | null,
  sessionStatus: SessionStatus,
): Restriction | null {
  if (field?.editor.isDeviceLocked) {
    return 'locked';
  }
  if (field === null || sessionStatus === 'restoring') {
    return 'starting';
  }
  if (sessionStatus !== 'signedIn') {
    return sessionStatus;
  }
  return field.traits.isPrivate ? 'private' : null;
}

export function isActionAllowed(
  action: ToolbarAction,
  restriction: Restriction | null,
): boolean {
  return restriction === null || ALLOWED_ACTIONS[restriction].includes(action);
}
