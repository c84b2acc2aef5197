import type { MessageKind } from '../messages/kinds';

type ClaimKind = MessageKind<{ employer: string }>;

export const claimDisputed: ClaimKind = {
  name: 'claimDisputed',
  mail: 'always',
  words: {
    en: ({ employer }) => ({
      title: 'Someone else tried to enroll as you',
      body: `Another person gave your employee ID and date of birth, and was refused. Talk to payroll at ${employer} now: until they confirm that this wallet is yours, new wages may be held back. Your money is not affected.`,
    }),
    es: ({ employer }) => ({
      title: 'Alguien más intentó inscribirse como tú',
      body: `Otra persona dio tu número de empleado y tu fecha de nacimiento, y fue rechazada. Habla ya con nómina de ${employer}: hasta que confirmen que esta billetera es tuya, tus próximos pagos pueden detenerse. Tu dinero no se ve afectado.`,
    }),
  },
};

export const claimKept: ClaimKind = {
  name: 'claimKept',
  mail: 'always',
  words: {
    en: ({ employer }) => ({
      title: `${employer} confirmed your wallet`,
      body: 'Your wages go on coming here. There is nothing more to do.',
    }),
    es: ({ employer }) => ({
      title: `${employer} confirmó tu billetera`,
      body: 'Tus pagos seguirán llegando aquí. No tienes que hacer nada más.',
    }),
  },
};

export const claimReleased: ClaimKind = {
  name: 'claimReleased',
  mail: 'always',
  words: {
    en: ({ employer }) => ({
      title: `${employer} unlinked your wallet`,
      body: `Wages from ${employer} no longer come here. You can still use the wallet and its money. If this is a mistake, talk to their payroll office.`,
    }),
    es: ({ employer }) => ({
      title: `${employer} desvinculó tu billetera`,
      body: `Los pagos de ${employer} ya no llegarán aquí. Puedes seguir usando la billetera y su dinero. Si es un error, habla con su oficina de nómina.`,
    }),
  },
};
