import type { Language } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

export type WalletChange =
  'email' | 'phone' | 'residence' | 'kyc' | 'signedOut' | 'held' | 'released' | 'closed';

const CHANGES: Record<Language, Record<WalletChange, [title: string, body: string]>> = {
  en: {
    email: [
      'We changed your e-mail address',
      'Sign in with this address from now on. If you did not ask for this, contact us.',
    ],
    phone: [
      'We changed your phone number',
      'Profile shows the new one. If you did not ask for this, contact us.',
    ],
    residence: ['We changed where you live', 'This decides whether you can send money. Profile shows it.'],
    kyc: [
      'We changed your identity check',
      'This decides whether you can send money. Contact us with any question.',
    ],
    signedOut: ['We signed you out everywhere', 'Your money is where it was. Sign in again to use it.'],
    held: [
      'Your wallet is on hold',
      'Money still comes in, but payments and card purchases are stopped. Contact us to learn why.',
    ],
    released: ['Your wallet is no longer on hold', 'Payments, your card and your plans work again.'],
    closed: [
      'Your wallet is closed',
      'Your card and plans have ended. Activity shows what we paid out to you.',
    ],
  },
  es: {
    email: ['Cambiamos tu correo', 'Desde ahora entra con este correo. Si no lo pediste, contáctanos.'],
    phone: ['Cambiamos tu teléfono', 'Perfil muestra el nuevo. Si no lo pediste, contáctanos.'],
    residence: [
      'Cambiamos tu lugar de residencia',
      'De esto depende que puedas enviar dinero. Puedes verlo en Perfil.',
    ],
    kyc: [
      'Cambiamos tu verificación de identidad',
      'De esto depende que puedas enviar dinero. Contáctanos si tienes dudas.',
    ],
    signedOut: ['Cerramos todas tus sesiones', 'Tu dinero sigue donde estaba. Entra de nuevo para usarlo.'],
    held: [
      'Tu billetera está retenida',
      'Sigue llegando dinero, pero los pagos y las compras con tarjeta están detenidos. Contáctanos para saber por qué.',
    ],
    released: ['Tu billetera ya no está retenida', 'Tus pagos, tu tarjeta y tus planes funcionan de nuevo.'],
    closed: [
      'Tu billetera está cerrada',
      'Tu tarjeta y tus planes terminaron. Actividad muestra lo que te entregamos.',
    ],
  },
};

const wordsOf = ([title, body]: [string, string]): { title: string; body: string } => ({ title, body });

/** The operator's reason stays in the log: it is written for colleagues. */
export const walletChanged: MessageKind<{ change: WalletChange }> = {
  name: 'walletChanged',
  mail: 'always',
  words: { en: ({ change }) => wordsOf(CHANGES.en[change]), es: ({ change }) => wordsOf(CHANGES.es[change]) },
};
