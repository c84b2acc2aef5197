import type { Language } from '@wallet/core/contract';
import type { Mail } from '../../providers/types';

export function codeMail(
  to: string,
  { code, minutes }: { code: string; minutes: number },
  language: Language,
  operator: string,
): Mail {
  return language === 'es'
    ? {
        to,
        subject: `Tu código para entrar a ${operator}`,
        text: `Tu código es ${code}. Sirve una sola vez, durante ${minutes} minutos.\n\nNo lo compartas con nadie. Si no lo pediste, ignora este mensaje.`,
      }
    : {
        to,
        subject: `Your ${operator} sign-in code`,
        text: `Your code is ${code}. It works once, for ${minutes} minutes.\n\nDo not share it with anyone. If you did not ask for it, ignore this message.`,
      };
}

export function notAnAdministratorMail(to: string, operator: string): Mail {
  return {
    to,
    subject: `Signing in to ${operator} for employers`,
    text: `Someone asked to sign in to the employer pages with this address, but it is not an administrator's.\n\nEmployees sign in with the app. To become an administrator, ask ${operator}.`,
  };
}
