import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createHttpApi } from '../src/services/api/httpApi';
import type { Services } from '../src/services/types';
import { createFakeBackend } from './fakeBackend';
import { createBrowserServices } from './standIns/browserServices';

const parameters = new URLSearchParams(window.location.search);

const services: Services = {
  ...createBrowserServices({ canDial: parameters.get('dialer') !== 'none' }),
  api:
    parameters.get('backend') === 'fake'
      ? createFakeBackend().api
      : createHttpApi(`${window.location.origin}/api`),
};

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
