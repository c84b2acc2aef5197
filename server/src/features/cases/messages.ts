import type { Money } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

interface AnswerFacts {
  reference: string;
  reply: string;
  credited?: Money | undefined;
  writtenOff?: Money | undefined;
}

const sentences = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');

export const caseAnswered: MessageKind<AnswerFacts> = {
  name: 'caseAnswered',
  mail: 'always',
  words: {
    en: ({ reference, reply, credited, writtenOff }, say) => ({
      title: `We answered your case ${reference}`,
      body: sentences(
        reply,
        credited && `We credited you ${say.money(credited)}.`,
        writtenOff && `You no longer owe ${say.money(writtenOff)}.`,
      ),
    }),
    es: ({ reference, reply, credited, writtenOff }, say) => ({
      title: `Respondimos tu caso ${reference}`,
      body: sentences(
        reply,
        credited && `Te abonamos ${say.money(credited)}.`,
        writtenOff && `Ya no debes ${say.money(writtenOff)}.`,
      ),
    }),
  },
};

export const moneyAfterClosing: MessageKind<{ reference: string; answerBy: string }> = {
  name: 'moneyAfterClosing',
  mail: 'always',
  words: {
    en: ({ reference, answerBy }, say) => ({
      title: 'Money reached your closed wallet',
      body: `It is yours. We opened case ${reference}, and will contact you by ${say.day(answerBy)} to pay it out.`,
    }),
    es: ({ reference, answerBy }, say) => ({
      title: 'Llegó dinero a tu billetera cerrada',
      body: `Es tuyo. Abrimos el caso ${reference} y te contactaremos a más tardar el ${say.day(answerBy)} para entregártelo.`,
    }),
  },
};
