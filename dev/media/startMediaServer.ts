import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import sirv from 'sirv';

import { MEDIA_DIRECTORY } from '@/dev/paths';
import { PORTS } from '@/dev/ports';

const PATH_PATTERN = /^\/[\w-]+\/[\w-]+\.mp4$/;

async function storeFile(request: IncomingMessage, filePath: string): Promise<void> {
  const partialPath = `${filePath}.${randomUUID()}`;
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partialPath));
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

/** Serves GET, PUT and DELETE of `/<userId>/<videoId>.mp4` without authentication. Returns its stop function. */
export async function startMediaServer(host: string): Promise<() => Promise<void>> {
  const serveFile = sirv(MEDIA_DIRECTORY, { dev: true });

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url = '' } = request;
    for (const name of ['origin', 'methods', 'headers'])
      response.setHeader(`access-control-allow-${name}`, '*');
    if (!PATH_PATTERN.test(url)) return void response.writeHead(404).end();
    if (method === 'GET' || method === 'HEAD') return serveFile(request, response);
    if (method === 'PUT') await storeFile(request, join(MEDIA_DIRECTORY, url));
    if (method === 'DELETE') await rm(join(MEDIA_DIRECTORY, url), { force: true });
    response.writeHead(204).end();
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(PORTS.media, host), 'listening');
  return async () => server.close().closeAllConnections();
}
