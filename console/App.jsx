import { DirectionProvider, MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { i18n } from './services/language.js';
import { queryClient } from './services/queries.js';
import { Crash, Landing, NoSuchPage, Page } from './shell/Page.jsx';
import { pages } from './shell/pages.js';
import { SignedIn } from './shell/SignedIn.jsx';
import { cssVariables, theme } from './theme/theme.js';

const router = createBrowserRouter(
  [
    {
      Component: SignedIn,
      ErrorBoundary: Crash,
      children: [
        { index: true, Component: Landing },
        ...pages.map((page) => ({
          path: `${page.name}/*`,
          element: <Page key={page.name} page={page} />,
          ErrorBoundary: Crash,
        })),
        { path: '*', Component: NoSuchPage },
      ],
    },
  ],
  { basename: '/console' },
);

export const App = () => (
  <I18nextProvider i18n={i18n}>
    <DirectionProvider>
      <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
        <QueryClientProvider client={queryClient}>
          <ModalsProvider>
            <Notifications position="bottom-center" limit={3} />
            <RouterProvider router={router} />
          </ModalsProvider>
        </QueryClientProvider>
      </MantineProvider>
    </DirectionProvider>
  </I18nextProvider>
);
