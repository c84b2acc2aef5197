import { type Html, html } from '@wallet/server/basics';
import type { FastifyInstance } from 'fastify';
import type { World } from '../world';
import { mailboxCard, paymentsCard } from './activityCards';
import { CONSOLE_CSS, CONSOLE_SCRIPT } from './assets';
import { purchasesCard } from './purchasesCard';
import { clockCard, dueCard, networkCard, ratesCard } from './settingCards';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'self'; img-src data:; frame-ancestors 'none'",
  'cache-control': 'no-store',
};

function consolePage(world: World): Html {
  const [walletUrl] = world.notifier.serverUrls;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sandbox console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/console.css" />
        <script type="module" src="/console.js"></script>
      </head>
      <body>
        <main>
          <header class="spread">
            <div>
              <h1>Sandbox console</h1>
              <p class="dim">Play the world outside the wallet. No real money or mail moves.</p>
            </div>
            ${
              walletUrl &&
              html`<nav class="spread">
                <a href="${walletUrl}/app/" target="_blank">Wallet app</a>
                <a href="${walletUrl}/admin" target="_blank">Employer pages</a>
              </nav>`
            }
          </header>
          ${mailboxCard(world)} ${paymentsCard(world)}
          <div class="columns">
            ${networkCard(world, 'billers')} ${networkCard(world, 'partner')} ${clockCard(world)}
          </div>
          <div class="columns">${ratesCard(world)} ${dueCard()}</div>
          ${purchasesCard(world)}
        </main>
        <p id="outcome" role="status"></p>
      </body>
    </html>`;
}

export function addConsoleRoutes(server: FastifyInstance, world: World): void {
  server.get('/', (_request, reply) => reply.headers(PAGE_HEADERS).send(String(consolePage(world))));
  server.get('/console.css', (_request, reply) => reply.type('text/css').send(CONSOLE_CSS));
  server.get('/console.js', (_request, reply) => reply.type('text/javascript').send(CONSOLE_SCRIPT));
}
