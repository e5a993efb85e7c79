import type { ReactNode } from 'react';
import { MaxFontScaleContext } from '../../components/ui/AppText';
import type { Panel } from '../input/panel';
import { FillInPanel } from './fillIn/FillInPanel';
import { ReplyPanel } from './reply/ReplyPanel';
import { TemplatesPanel } from './templates/TemplatesPanel';
import { TranslatePanel } from './translate/TranslatePanel';
import { VoicePanel } from './voice/VoicePanel';

/** A panel's height is fixed, so its text scales less than the app's. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  panel: Panel;
}

function renderPanel(panel: Panel): ReactNode {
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

export function PanelHost({ panel }: Props): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      {renderPanel(panel)}
    </MaxFontScaleContext>
  );
}
