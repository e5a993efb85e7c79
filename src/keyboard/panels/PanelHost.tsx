import type { ReactNode } from 'react';
import type { Panel } from '../input/panel';
import { FillInPanel } from './fillIn/FillInPanel';
import { ReplyPanel } from './reply/ReplyPanel';
import { TemplatesPanel } from './templates/TemplatesPanel';
import { TranslatePanel } from './translate/TranslatePanel';
import { VoicePanel } from './voice/VoicePanel';

interface Props {
  panel: Panel;
}

export function PanelHost({ panel }: Props): ReactNode {
  switch (panel.name) {
    case 'templates':
      return <TemplatesPanel />;
    case 'fillIn':
      return <FillInPanel request={panel.request} />;
    case 'reply':
      return <ReplyPanel />;
    case 'translate':
      return <TranslatePanel />;
    case 'voice':
      return <VoicePanel />;
  }
}
