import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import serveStatic from 'serve-handler';

import { findChromium } from './findChromium';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8473);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const CHROMIUM_OPTIONS = { executablePath: findChromium() };

/** Serves the output of `npm run build:preview` on the loopback interface. */
export async function startPreviewServer(): Promise<Server> {
  const options = {
    public: 'dist/preview',
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveStatic(request, response, options));
  await once(server.listen(PREVIEW_PORT, '127.0.0.1'), 'listening');
  return server;
}
