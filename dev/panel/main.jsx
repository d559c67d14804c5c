import '@fontsource-variable/alexandria';
import '@fontsource-variable/montserrat';
import { palettes } from '@sekka/core/design/tokens.js';
import icon from '@sekka/mobile/assets/images/splash.png';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import './controls.css';
import './layout.css';
import { queryClient } from './server.js';
import { Workbench } from './Workbench.jsx';

for (const [name, colour] of Object.entries(palettes.dark)) document.body.style.setProperty(`--${name}`, colour);
document.querySelector('link[rel=icon]').href = icon;

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <Workbench icon={icon} />
  </QueryClientProvider>,
);
