import type { AddressInfo } from 'node:net';
import {
  build,
  createLogger,
  createServer,
  mergeConfig,
  preview,
  type InlineConfig,
  type Logger,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { viteConfig } from '../browser/viteConfig';
import type { Backend } from './backend';
import { backstageRoutes } from './backstageRoutes';

export interface ServedPage {
  url: string;
  stop: () => Promise<void>;
}

type Vite = ViteDevServer | PreviewServer;

/** A phone that restarts drops its socket, which is no fault of the proxy. */
function loggerWithoutHangUps(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  const logError = logger.error.bind(logger);
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message))
      logError(message, options);
  };
  return logger;
}

/** The page and the API share an origin, so the server needs no CORS. */
function inFrontOf(backend: Backend): InlineConfig {
  const target = backend.baseURL;
  const addRoutes = ({ middlewares }: Vite): void => {
    middlewares.use('/backstage', backstageRoutes(backend));
  };
  return mergeConfig(viteConfig, {
    customLogger: loggerWithoutHangUps(),
    server: {
      host: '127.0.0.1',
      cors: false,
      proxy: {
        '/api/': { target, rewrite: (path) => path.slice('/api'.length) },
        '/socket.io/': { target, ws: true },
      },
    },
    plugins: [
      {
        name: 'backstage',
        configureServer: addRoutes,
        configurePreviewServer: addRoutes,
      },
    ],
  } satisfies InlineConfig);
}

function served(vite: Vite): ServedPage {
  const { port } = vite.httpServer?.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => vite.close() };
}

/** From the source, following edits. */
export async function servePage(backend: Backend): Promise<ServedPage> {
  const vite = await createServer(inFrontOf(backend));
  return served(await vite.listen());
}

export async function buildPage(outDir: string): Promise<void> {
  await build(mergeConfig(viteConfig, { build: { outDir } }));
}

/** What `buildPage` made, on a free port. */
export async function serveBuiltPage(
  backend: Backend,
  outDir: string,
): Promise<ServedPage> {
  const built = { build: { outDir }, preview: { port: 0 } };
  return served(await preview(mergeConfig(inFrontOf(backend), built)));
}
