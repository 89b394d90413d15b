import type { AddressInfo } from 'node:net';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type InlineConfig,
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

/** The page and the API share an origin, so the server needs no CORS. */
function inFrontOf(backend: Backend): InlineConfig {
  const target = backend.baseURL;
  const addRoutes = ({ middlewares }: Vite): void => {
    middlewares.use('/backstage', backstageRoutes(backend));
  };
  return mergeConfig(viteConfig, {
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
