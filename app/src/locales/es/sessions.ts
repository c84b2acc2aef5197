export const sessions = {
  hint: 'Si no reconoces alguna, ciérrala y luego cambia la contraseña de tu correo.',
  unnamed: 'Dispositivo sin nombre',
  since: 'Desde el {{when}}',
  current: 'Este dispositivo',
  end: 'Cerrar',
  endNamed: 'Cerrar la sesión de {{device}}',
};
