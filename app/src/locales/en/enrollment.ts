export const enrollment = {
  intro: 'We check these details against your employer’s list, then link your payroll card.',
  introAgain:
    'We check these details against your new employer’s list. Your card and your money stay as they are.',
  employerCode: 'Employer code',
  employerCodeHint: 'Your payroll office has it.',
  employeeId: 'Employee ID',
  employeeIdHint: 'As on your pay stub.',
  dob: 'Date of birth',
  country: 'Country of residence',
  state: 'State',
  phone: 'Phone number',
  phoneHint: 'For a number from another country, start with +.',
  submit: 'Open my wallet',
  submitAgain: 'Link this employer',
  notEligibleHelp:
    'Check the employer code, your employee ID and your date of birth. Your e-mail, phone and residence must be the ones that your employer has.',
  problems: {
    employerCode: 'Enter your employer’s code.',
    employeeId: 'Enter your employee ID.',
    dob: 'Choose your date of birth.',
    residenceState: 'Choose the state where you live.',
    phone: 'Enter a whole phone number, with its area code.',
  },
};
