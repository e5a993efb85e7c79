export type PanelName = 'templates' | 'reply' | 'translate' | 'voice';

export interface FillInRequest {
  title: string;
  /** The text with its placeholders. */
  text: string;
  /** The typed `/shortcut` that the text replaces. */
  trigger?: string;
  templateId?: string;
  /** The panel that the step's back button opens, in place of the keys. */
  returnTo?: PanelName;
}

export type Panel =
  { name: PanelName } | { name: 'fillIn'; request: FillInRequest };
