import { createRoot } from 'react-dom/client';
import { createAppStore } from '../../src/store/createAppStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { createBrowserServices } from './createBrowserServices';
import { emulateBackButton } from './emulateBackButton';
import { emulateSynchronousMeasure } from './emulateSynchronousMeasure';
import { PreviewPage } from './PreviewPage';
import './preview.css';

declare global {
  interface Window {
    /** Lets end-to-end tests act as the phone's system. */
    services: FakeServices;
  }
}

emulateBackButton();
emulateSynchronousMeasure();

const services = createBrowserServices();
const store = createAppStore(services);
window.services = services;

createRoot(document.getElementById('root')!).render(
  <PreviewPage services={services} store={store} />,
);
