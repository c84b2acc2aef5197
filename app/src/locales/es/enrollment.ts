export const enrollment = {
  intro: 'Comparamos estos datos con la lista de tu empleador y vinculamos tu tarjeta de nómina.',
  introAgain: 'Comparamos estos datos con la lista de tu nuevo empleador. Tu tarjeta y tu dinero no cambian.',
  employerCode: 'Código del empleador',
  employerCodeHint: 'Pídelo en el área de nómina.',
  employeeId: 'Número de empleado',
  employeeIdHint: 'Como aparece en tu recibo de nómina.',
  dob: 'Fecha de nacimiento',
  country: 'País de residencia',
  state: 'Estado',
  phone: 'Número de teléfono',
  phoneHint: 'Si el número es de otro país, empieza con +.',
  submit: 'Abrir mi billetera',
  submitAgain: 'Vincular empleador',
  notEligibleHelp:
    'Revisa el código del empleador, tu número de empleado y tu fecha de nacimiento. Tu correo, teléfono y residencia deben ser los que tiene tu empleador.',
  problems: {
    employerCode: 'Escribe el código de tu empleador.',
    employeeId: 'Escribe tu número de empleado.',
    dob: 'Elige tu fecha de nacimiento.',
    residenceState: 'Elige el estado donde vives.',
    phone: 'Escribe el número completo, con su lada.',
  },
};
