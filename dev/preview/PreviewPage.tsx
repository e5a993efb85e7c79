import type { ReactNode } from 'react';
import { App } from '../../App';
import { RootProviders } from '../../src/components/RootProviders';
import { KeyboardRoot } from '../../src/keyboard/KeyboardRoot';
import type { AppStore } from '../../src/store/createAppStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { MailPanel } from './MailPanel';
import { MessagingApp } from './MessagingApp';
import { PhoneFrame } from './PhoneFrame';
import { SimulationPanel } from './SimulationPanel';

interface Props {
  services: FakeServices;
  store: AppStore;
}

/** Both roots on one store. */
export function PreviewPage({ services, store }: Props): ReactNode {
  return (
    <RootProviders services={services} store={store}>
      <main className="page">
        <div className="sidebar">
          <header>
            <h1>Replydeck preview</h1>
            <p>
              The real app, keyboard and server. The phone’s own services are
              simulated.
            </p>
          </header>
          <MailPanel services={services} />
          <SimulationPanel services={services} />
        </div>
        <PhoneFrame label="Replydeck app">
          <App services={services} store={store} />
        </PhoneFrame>
        <PhoneFrame label="Messaging app">
          <MessagingApp
            services={services}
            keyboard={<KeyboardRoot services={services} store={store} />}
          />
        </PhoneFrame>
      </main>
    </RootProviders>
  );
}
