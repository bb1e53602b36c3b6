import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { createBrowserServices } from './standIns/browserServices';

const parameters = new URLSearchParams(window.location.search);

const services: Services = createBrowserServices({
  canDial: parameters.get('dialer') !== 'none',
});

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
