import type { MessageKind } from '../messages/kinds';

/** Whoever signs in names the device, so the name is quoted and stays out of the mail's subject. */
export const newSignIn: MessageKind<{ device: string | null }> = {
  name: 'newSignIn',
  mail: 'always',
  words: {
    en: ({ device }) => ({
      title: 'New sign-in to your wallet',
      body: `${device ? `On “${device}”. ` : ''}Not you? Sign it out in Profile, and change your e-mail password.`,
    }),
    es: ({ device }) => ({
      title: 'Nuevo inicio de sesión en tu billetera',
      body: `${device ? `En “${device}”. ` : ''}¿No fuiste tú? Cierra esa sesión en Perfil y cambia la contraseña de tu correo.`,
    }),
  },
};
