import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { chromium, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import sirv from 'sirv';

import { getChromiumLaunchOptions } from '../chromium';
import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '../prepare/paths';

interface PosePageOptions {
  /** A browser module, whose exports become properties of the page's global `posePage`. */
  entryPath: string;
  /** Response bodies by URL path. */
  routes?: Record<string, () => Readable | Uint8Array | string>;
  staticDirectories?: string[];
  chromiumArguments?: string[];
}

function bundleScript(entryPath: string): string {
  return buildSync({ entryPoints: [entryPath], bundle: true, write: false, globalName: 'posePage' })
    .outputFiles[0].text;
}

/** Calls `runTask` with a Chromium page in which the app's web pose pipeline runs without the app. */
export async function runInPosePage<Result>(
  { entryPath, routes = {}, staticDirectories = [], chromiumArguments }: PosePageOptions,
  runTask: (page: Page) => Promise<Result>,
): Promise<Result> {
  const documents: Record<string, [contentType: string, text: string]> = {
    '/': ['text/html', '<!doctype html><body><script src="/page.js"></script>'],
    '/page.js': ['text/javascript', bundleScript(entryPath)],
  };
  for (const workerName of ['trackerWorker', 'inferenceWorker']) {
    documents[`/${workerName}`] = [
      'text/javascript',
      bundleScript(join(PROJECT_DIRECTORY, `lib/camera/web/${workerName}.ts`)),
    ];
  }
  const fileHandlers = [join(PROJECT_DIRECTORY, 'public'), GENERATED_DIRECTORY, ...staticDirectories].map(
    (directory) => sirv(directory),
  );
  const server = createServer((request, response) => {
    const path = request.url!;
    const serveFile = (index: number): void =>
      fileHandlers[index](
        request,
        response,
        index + 1 < fileHandlers.length ? () => serveFile(index + 1) : undefined,
      );
    const body = routes[path]?.();
    if (body instanceof Readable) body.pipe(response.on('close', () => body.destroy()));
    else if (body) response.end(body);
    else if (documents[path]) response.setHeader('Content-Type', documents[path][0]).end(documents[path][1]);
    else serveFile(0);
  });

  const browser = await chromium.launch(getChromiumLaunchOptions(chromiumArguments));
  try {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const page = await browser.newPage({ permissions: ['camera'] });
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
    return await runTask(page);
  } finally {
    await browser.close();
    server.close();
  }
}
