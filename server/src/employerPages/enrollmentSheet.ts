import type { Language } from '@wallet/core/contract';
import type { Pages } from './context';
import { type Html, html } from './html';
import { webPage } from './parts';

interface Facts {
  employer: string;
  app: string;
  help: string;
}

interface SheetWords {
  title: string;
  code: string;
  steps: string[];
  foot: string;
}

const WORDS: Record<Language, (facts: Facts) => SheetWords> = {
  en: ({ employer, app, help }) => ({
    title: `Get your pay from ${employer} in Payroll Wallet`,
    code: 'Employer code',
    steps: [
      `Open the Payroll Wallet app${app}.`,
      'Enter your own e-mail address, then the code that we send to it.',
      'Enter the employer code above, your employee ID (it is on your pay stub) and your date of birth.',
      'Say where you live, and give your phone number. Your wallet is then ready for payday.',
    ],
    foot: `Enroll yourself, and share no sign-in code. If the app says “Not eligible”, tell your payroll office. Help: ${help}`,
  }),
  es: ({ employer, app, help }) => ({
    title: `Recibe tu pago de ${employer} en Payroll Wallet`,
    code: 'Código del empleador',
    steps: [
      `Abre la app Payroll Wallet${app}.`,
      'Escribe tu propio correo electrónico y luego el código que te enviaremos.',
      'Escribe el código del empleador, tu número de empleado (está en tu recibo de nómina) y tu fecha de nacimiento.',
      'Indica dónde vives y tu número de teléfono. Tu billetera quedará lista para el día de pago.',
    ],
    foot: `Inscríbete tú y no compartas ningún código de acceso. Si la app dice “No elegible”, avisa a tu oficina de nómina. Ayuda: ${help}`,
  }),
};

export const enrollmentSheet: Pages = {
  async 'GET /roster/sheet'({ payroll, actor, settings: { appUrl, operator } }) {
    const { name, code } = await payroll.reports.employer(actor);
    const facts = {
      employer: name,
      app: appUrl ? `: ${appUrl}` : '',
      help: `${operator.name}, ${operator.contact}`,
    };
    const half = (language: Language): Html => {
      const words = WORDS[language](facts);
      return html`<section class="stack" lang="${language}">
        <h1>${words.title}</h1>
        <p>${words.code}: <strong>${code}</strong></p>
        <ol>
          ${words.steps.map((step) => html`<li>${step}</li>`)}
        </ol>
        <p>${words.foot}</p>
      </section>`;
    };
    return webPage(
      'How to enroll',
      html`<main class="printed">
        <nav class="row" aria-label="This sheet">
          <button data-print>Print</button><a class="button quiet" href="/admin/roster">Back to the roster</a>
        </nav>
        <div class="paper">${half('en')}${half('es')}</div>
      </main>`,
    );
  },
};
