import { amountText, decimalText, USD } from '@wallet/core/money';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readHere, sampleFile, savedAs, workbook } from './testing/sampleFiles';
import type { ReadingChoices } from './readFile';

const read = (file: string | Buffer, choices?: ReadingChoices) => readHere('payroll', file, choices);

async function paid(file: string | Buffer, choices?: ReadingChoices) {
  const { layout, content } = await read(file, choices);
  expect(layout.question).toBeUndefined();
  expect(content?.problems).toEqual([]);
  return content?.rows.map(({ employeeId, amountMinor }) => `${employeeId}=${amountMinor}`).join(' ');
}

const problems = async (file: string | Buffer) =>
  (await read(file)).content?.problems.map(({ row, message }) => `${row}: ${message}`);
const column = (...amounts: string[]) =>
  `ID\tNet Pay\n${amounts.map((amount, index) => `${index + 1}\t${amount}`).join('\n')}`;
const ONE_DOLLAR = {
  Pay: [
    ['ID', 'Net'],
    [101, 1],
  ],
};
const BOTH = '101=91240 102=123456';

describe('exports of payroll systems', () => {
  it.each(
    Object.entries({
      ADP: 'Co Code,File #,Name,Gross Pay,Net Pay,YTD Net Pay\nXYZ,101,"Peña, José",1000,912.40,5000\nXYZ,102,Dana,1500,1234.56,6000',
      Paychex:
        'Worker ID,Worker Name,Check Date,Net Pay Amount\n101,A,01/08/2027,912.40\n102,B,01/08/2027,"1,234.56"',
      Gusto:
        'Payroll Journal Report\n\nAcme\nPay day,01/08/2027\n\nLast Name,First Name,Employee ID,Gross Earnings,Net Pay,Check Amount\nA,B,101,1000,912.40,912.40\nC,D,102,1500,1234.56,1234.56\nPayroll Totals,,,2500,2146.96,2146.96',
      QuickBooks:
        ',Emp. No.,Total Pay,Net Amt\n,101,1000,$912.40\n,102,1500,"$1,234.56"\nTOTAL,,2500,"$2,146.96"\n\n"Friday, Jan 08, 2027 10:15 AM"',
      Workday:
        'Employee_ID|Worker|Net_Pay_(Current)|Net_Pay_(YTD)|Currency\n101|A|912.40|1|USD\n102|B|1234.56|2|USD',
      Paylocity: 'EmpId,Chk/Vcr,Gross,NetPay\n101,5001,1,912.40\n102,5002,1,1234.56',
      CONTPAQi:
        'CONTPAQ i,Lista de Raya\nCódigo,Empleado,*TOTAL* *PERCEPCIONES*,*NETO*\nDepartamento 1 Cocina\n101,A,1,912.40\nTotal Depto,,1,912.40\nDepartamento 2 Bar\n102,B,1,1234.56\n,,-----,-----\nTotal Depto,,1,1234.56\n,,=====,=====\nTotal Gral.,,2,2146.96',
      'Aspel NOI':
        'Clave;Nombre del trabajador;Neto acumulado;Neto a pagar\n101;A;9.000,00;912,40\n102;B;9.000,00;1.234,56',
      'CONTPAQi, with labels on the ruled lines':
        'Código,Empleado,*NETO*\n101,A,912.40\nTotal Depto,,-----\n,,912.40\n102,B,1234.56\nTotal Depto,,-----\n,,1234.56\nTotal Gral.,,2146.96',
      'Aspel NOI, abbreviated': 'Cve. Trab.,Nombre,Neto pagado\n  101,A,912.40\n  102,B,1234.56',
      'ADP custom reports': 'File Number (Pay Statements),Net Pay (Pay Statements)\n101,912.40\n102,1234.56',
      'Paychex, by numbered department':
        'ID,Employee Name,Net Pay\n100 Kitchen,,\n101,A,912.40\n,100 Kitchen TOTALS,912.40\n200 Bar,,\n102,B,1234.56\n,200 Bar TOTALS,1234.56\n2 Person(s),,',
      UKG: 'Employee Name (Last Suffix, First MI)\tEmployee Number\tNet Amount\nA\t101\t912.4\nB\t102\t1234.56\n\tOverall - Summary\t2146.96\nJan 8, 2027\t1\t',
      'a line for each earning':
        'ID,Earning,Net Pay\n101,Regular,912.40\n101,Overtime,\n102,Tips,\n102,Regular,1234.56',
      'the previous period beside this one':
        ',Previous,,Current,\nID,Gross,Net,Gross,Net\n101,9,8,7,912.40\n102,9,8,7,1234.56',
      'a pivot table': 'Employee ID,Sum of Net Pay\n101,912.40\n102,1234.56\n(blank),\nGrand Total,2146.96',
      'people called Sum and Suma': 'ID,Name,Net\n101,"Sum, Li",912.40\n102,Suma Patel,1234.56',
      'people called just Suma, over their sum':
        'ID,First Name,Net\n101,Suma,912.40\n102,Suma de Silva,1234.56\nSuma,,2146.96',
      'periods above the headings':
        ',YTD,,Current,\nID,Gross,Net Pay,Gross,Net Pay\n101,9,8,7,912.40\n102,9,8,7,1234.56',
      'periods below the headings': 'ID,Net Pay,\n,YTD,Current\n101,5000,912.40\n102,6000,1234.56',
      'headings split over two rows': 'Employee,Gross,Net\nNumber,Pay,Pay\n101,1,912.40\n102,1,1234.56',
      'amounts under group names': 'Employee,Gross,Net\nID,Amount,Amount\n101,1,912.40\n102,1,1234.56',
      'pages with their own headers':
        'Register\nRun,77\nID,Net\n101,912.40\nPage 1 of 2\n\fRegister\nRun,77\nID,Net\n102,1234.56\n01/08/2027',
      'protected cells': `sep=;\nID;Net Pay (USD)\n="101";'912.40\n"=""102""";" $ 1,234.56 " `,
      'empty cells between tabs': 'ID\tNote\tNet\n101\t\t912.40\n102.0\t\t1234.56',
      'a total on top': 'ID,Net\nTotal,2146.96\n101,912.40\n102,1234.56',
      'a total without a label': 'ID,Net\n101,912.40\n102,1234.56\n,2146.96',
      'a total with a head count for an ID': 'Name,ID,Net\nA,101,912.40\nB,102,1234.56\nTotals,2,2146.96',
      'a total for each employee':
        'ID,Type,Net\n101,Regular,912.40\n101,Total,912.40\n102,Regular,1234.56\n102,Total,1234.56',
      'a head count': 'ID,Net\n101,912.40\n102,1234.56\nTotal employees,2',
      'a department called Total Rewards': 'ID,Dept,Net\n101,Total Rewards,912.40\n102,Bar,1234.56',
      'commas in the titles of a semicolon file': 'Acme, Inc.\nJan 8, 2027\nID;Neto\n101;912,40\n102;1234,56',
    }),
  )('reads %s', async (_, file) => {
    expect(await paid(file)).toBe(BOTH);
  });

  it.each([
    ['utf8', ''],
    ['utf8', '\ufeff'],
    ['utf16le', '\ufeff'],
    ['latin1', ''],
  ] as const)('reads %s with any separator and line end', async (encoding, mark) => {
    for (const separator of [',', ';', '\t', '|']) {
      for (const lineEnd of ['\n', '\r\n', '\r']) {
        const text = ['Número de empleado~Líquido', '101~912.40', '102~1234.56']
          .join(lineEnd)
          .replaceAll('~', separator);
        expect(await paid(Buffer.from(mark + text, encoding))).toBe(BOTH);
      }
    }
  });
});

describe('amounts', () => {
  it('reads any column back exactly, in either style', async () => {
    const swapMarks = (text: string) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
    const styles = [
      (minor: bigint) => decimalText(minor, 2),
      (minor: bigint) => `$${amountText(minor, USD)}`,
      (minor: bigint) => `${swapMarks(amountText(minor, USD))} USD`,
      (minor: bigint) => swapMarks(amountText(minor, USD).replaceAll(',', '\u202f')),
    ];
    const amounts = fc.array(fc.bigInt(1n, 10n ** 13n), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(amounts, fc.constantFrom(...styles), async (minors, style) => {
        expect(await paid(column(...minors.map(style)))).toBe(
          minors.map((minor, index) => `${index + 1}=${minor}`).join(' '),
        );
      }),
      { seed: 1 },
    );
  });

  it.each([
    [['1,234', '9.70'], '1=123400 2=970'],
    [['1.234', '9,70'], '1=123400 2=970'],
    [['$1,234', '$900'], '1=123400 2=90000'],
    [['912.400', '1234.560'], '1=91240 2=123456'],
    [['9.699999999999818', '9.124E+02'], '1=970 2=91240'],
    [['$ -', '0.00', '.5'], '3=50'],
  ])('lets the column %j decide', async (amounts, expected) => {
    expect(await paid(column(...amounts))).toBe(expected);
  });

  it.each([
    [['1.234', '900'], /^2: .*thousands or decimals/],
    [['1,234'], /^2: .*thousands or decimals/],
    [['2.000', '9.70'], /^2: .*thousands or decimals/],
    [['9.70', '1.50', '912,40'], /^4: .*does not fit this column/],
    [['1234.567'], /^2: .*fraction of a cent/],
    [['1,23,4.00'], /^2: .*not an amount/],
    [['#REF!'], /^2: .*not an amount/],
    [['', '1'], /^2: .*empty/],
    [['MX$ 900.00'], /^2: .*not in US dollars/],
    [['900,00 €'], /^2: .*not in US dollars/],
    [['0000091240'], /^2: .*dollars or cents/],
    [['1e30'], /^2: .*too large/],
    ...['-5.00', '5.00-', '($5.00)', '$(5.00)', '−5.00', '-$5.00', '5.00 CR'].map(
      (text): [string[], RegExp] => [[text], /^2: .*negative/],
    ),
  ])('reports %j', async (amounts, message) => {
    expect(await problems(column(...amounts))).toEqual([expect.stringMatching(message)]);
  });

  it('reads a number as a workbook shows it, and lets its totals be off by half a cent a row', async () => {
    const shown = (amount: number, format = '$#,##0.00'): [number, string] => [amount, format];
    const file = (total: number, format?: string) =>
      savedAs('xlsx', [
        ['ID', 'Net'],
        [1, shown(1.005, format)],
        [2, shown(2.0049)],
        ['Total', shown(total)],
      ]);
    expect(await paid(file(3.02))).toBe('1=101 2=200');
    expect(await problems(file(3.03))).toEqual([expect.stringContaining('disagrees by USD 0.02')]);
    expect(await problems(file(3.01, '0.000'))).toEqual([expect.stringContaining('fraction of a cent')]);
    for (const format of ['[$€-2] 0.00', '"MX$"0.00', '[$MXN] 0.00'])
      expect(await problems(file(3.01, format))).toEqual([expect.stringContaining('not in US dollars')]);
    expect(await paid(file(3.01, '[$$-en-CA]0.00'))).toBe('1=101 2=200');
  });

  it('takes the decimal mark from the administrator', async () => {
    expect(await paid(column('2.000'), { decimalMark: ',' })).toBe('1=200000');
    expect(await paid(column('2.000'), { decimalMark: '.' })).toBe('1=200');
  });

  it('reads a stored number with a point, whatever style the text beside it has', async () => {
    const Pay = [
      ['ID', 'Net'],
      [101, 912.4000000000001],
      [102, '1.234,56'],
    ];
    expect(await paid(workbook({ Pay }))).toBe(BOTH);
  });
});

describe('rows that must not be paid as they stand', () => {
  it.each([
    ['ID,Net\n101,1,234.56', /^2: .*more cells/],
    ['ID,Net,\n101,912,40', /^2: .*more cells/],
    ['ID,Net,Note\n101,1,234.56,', /^2: .*more cells/],
    ['ID,Name,Net\n101,"A,1.00\n102,"B",2.00', /^2: .*quotation mark/],
    ['ID,Net\n101,1.00\nID,Gross', /^3: .*second table/],
    ['ID,Name,Net\n101,A,1.00\n,B,1.00', /^3: .*ID is empty/],
    ['ID,Net\n101,1.00\n,2.00', /^3: .*names no employee/],
    ['ID,Net\n101,1.00\nJSMITH,n/a', /^3: .*not an amount/],
    ['ID,Net\n1.23457E+11,1.00', /^2: .*shortened/],
    ['ID,Net,Moneda\n101,1.00,MXN', /^2: .*paid in USD/],
    ['ID,Net,Currency,Pay Currency\n101,1.00,MXN,MXN', /^2: .*paid in USD/],
    ['ID,Net,Check Type\n101,1.00,Regular\n102,1.00,Void', /^3: .*Void/],
    ['ID,Net,Memo\n101,1.00,VOID: lost', /^2: .*VOID/],
    ['ID,Net,Voided\n101,1.00,N\n102,1.00,Y', /^3: .*Void/],
    ['ID,Net,Status\n101,1.00,Voided', /^2: .*Voided/],
    ['ID,Net\n101,1.00\nSubtotal,1.00\n102,2.00\nTotal,2.00', /^5: .*disagrees by USD 1.00/],
    ['ID,Net\n101,1.00\nSubtotal,1.50\n102,2.00\nTotal,3.00', /^3: .*disagrees by USD 0.50/],
    ['Total,9.00\nID,Net\n101,1.00\nTotal,9.00', /^4: .*disagrees by USD 8.00/],
  ])('reports %j', async (file, message) => {
    expect(await problems(file)).toEqual([expect.stringMatching(message)]);
  });
});

describe('files that may not be what they are taken for', () => {
  const edited = (from: string, to: string) => workbook(ONE_DOLLAR, (xml) => xml.replace(from, to));

  it.each([
    ['rows dated December 24, 2026, but', 'ID,Net,Check Date\n101,1.00,12/24/2026\n101,1.00,1/8/27'],
    ['rows dated January 1, 2027, but', 'Check date: 1/1/2027 - Payroll 1\nID,Net\n101,1.00'],
    [
      'rows dated January 15, 2027, but',
      'Pay day,1/8/27\nID,Net\n101,1.00\nPay day,1/15/27\nID,Net\n101,2.00',
    ],
    ['The title says "Year to Date Summary"', 'Year to Date Summary\nID,Net\n101,1.00'],
    ['hidden or filtered out', edited('<row r="2"', '<row r="2" hidden="1"')],
    [
      'another currency',
      savedAs('xlsx', [
        ['ID', 'Net'],
        [101, [1, '[$$-80A]0.00']],
      ]),
    ],
  ])('warns: %s', async (warning, file) => {
    expect((await read(file)).content?.warnings).toEqual([expect.stringContaining(warning)]);
  });

  it.each(['payroll-register.csv', 'payroll-zeros-dropped-floats.xlsx'])(
    'has no warning for %s',
    async (name) => {
      expect((await read(sampleFile(name))).content?.warnings).toEqual([]);
    },
  );
});

describe('choosing columns', () => {
  it.each([
    ['ID,Net Pay,Net Amount\n101,1,2', /B "Net Pay" and C "Net Amount" could each be/],
    ['Associate ID,File Number,Net\nG3X,101,2', /could each be the employee ID/],
    ['ID,Net Pay,Check Amount\n1,1.00,0.00\n2,1.00,1.50', /"Check Amount" differs .* first in row 3/],
    ['ID,Net Pay,Direct Deposit\n101,0.00,912.40', /"Direct Deposit" differs/],
    [
      'ID,Net,Payment\n1,1,Direct Deposit\n2,1,Check\n3,1,',
      /methods: "Direct Deposit", "Check", "\(empty\)"/,
    ],
    ['Employee,Net\nE101,1', /no employee ID column/],
    ['ID,Total Pay\n101,1', /no net pay column/],
    ['ID,Total Paid\n101,1', /no net pay column/],
    ['ID,Previous Net Pay\n101,1', /no net pay column/],
    ['Department,Number of Employees,Net Pay\nBar,101,1', /no employee ID column/],
    ['ID,Net Pay YTD\n101,1', /no net pay column/],
    ['ID,Net Pay (MXN)\n101,1', /no net pay column/],
    ['ID,Earnings Code,Hours,Amount\n101,REG,40,800', /no net pay column/],
  ])('asks about %j', async (file, question) => {
    expect(await read(file)).toEqual({
      layout: expect.objectContaining({ question: expect.stringMatching(question) }),
    });
  });

  it('reads unknown headings and files without a header as chosen', async () => {
    const rows = '101,912.40\n102,1234.56';
    expect(await paid(`Week 1\nWho,Owed\n${rows}`, { columns: { employeeId: 'who', netPay: 'B' } })).toBe(
      BOTH,
    );
    expect(await paid(rows, { columns: { employeeId: 'A', netPay: 'B' } })).toBe(BOTH);
  });

  it.each([
    'ID,Net Pay,Check Amount\n101,912.4,$912.40\n102,1234.56,0.00\nTotal,2146.96,912.40',
    'ID,Net,Pay Type\n101,912.40,Regular\n102,1234.56,Bonus',
    'ID,Net,Pay Method\n101,912.40,Check\n102,1234.56,CHECK\nTotal,2146.96,',
  ])('has no question about %j', async (file) => {
    expect(await paid(file)).toBe(BOTH);
  });

  it('pays the chosen methods, and still checks the total of all rows', async () => {
    const file = 'ID,Net,Pay Method\n1,1,Pay card\n2,2,Check\nTotal,3,';
    expect(await paid(file, { payMethods: ['pay card'] })).toBe('1=100');
    expect(await paid(file, { payMethods: ['*'] })).toBe('1=100 2=200');
  });

  it('tells people from totals in a file of names', async () => {
    const file = 'Name,Dept,Net\nSuma,Bar,1\nAl Ray,Total Rewards,2\nSuma Patel,Bar,3\nSuma,,6\nTotal,,6';
    expect((await read(file)).content).toMatchObject({
      problems: [],
      rows: [{ name: 'Suma' }, { name: 'Al Ray' }, { name: 'Suma Patel' }],
    });
  });

  it('never pays a gross column, even if chosen', async () => {
    const { layout } = await read('ID,GrossPay\n101,1', { columns: { netPay: 'B' } });
    expect(layout.question).toContain('is gross pay');
  });

  it('passes over a sheet that is only a chart', async () => {
    const withChart = (xml: string) =>
      xml
        .replace('</sheets>', '<sheet name="Chart" sheetId="9" r:id="c"/></sheets>')
        .replace(
          '</Relationships>',
          '<Relationship Id="c" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/chartsheet" Target="chartsheets/1.xml"/></Relationships>',
        );
    expect(await paid(workbook(ONE_DOLLAR, withChart))).toBe('101=100');
  });

  it('reads an ID that was formatted with thousands', async () => {
    expect(await paid('ID,Net\n"1,101",1.00')).toBe('1101=100');
  });

  it('passes over a sheet of notes, and asks when two sheets fit', async () => {
    const sheet = (amount: number) => [
      ['ID', 'Net'],
      [101, amount],
    ];
    expect(await paid(workbook({ Notes: [['Read me', 'first']], Pay: sheet(1) }))).toBe('101=100');
    const twoWeeks = workbook({ One: sheet(1), Two: sheet(2) });
    expect((await read(twoWeeks)).layout.question).toContain('"One" and "Two"');
    expect(await paid(twoWeeks, { sheet: 'Two' })).toBe('101=200');
  });
});

describe('formats that are not read', () => {
  const oldOffice = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const archive = (name: string, text = '') => Buffer.from(zipSync({ [name]: strToU8(text) }, { level: 0 }));

  it.each([
    ['damaged', oldOffice],
    ['NACHA', '101 02100002112345678902701081200A094101'],
    ['password', Buffer.concat([oldOffice, Buffer.from('EncryptedPackage', 'utf16le')])],
    ['Numbers', archive('Index/Document.iwa')],
    ['Word', archive('word/document.xml')],
    ['ZIP', archive('pay.csv')],
    ['PDF', '%PDF-1.7'],
    ['another file', '<html><frameset>'],
    ['XML', '<?xml version="1.0"?><Payments>'],
    ['JSON', '[{"id": 1}]'],
    ['damaged', workbook({ Pay: [['ID', 'Net']] }).subarray(0, 200)],
    ['not a table', Buffer.from(Array.from({ length: 600 }, (_, index) => (index * 37) % 256))],
    ['empty', ' \n,,\n'],
    ['no rows', 'ID,Net\n'],
    ['Row 3 never ends', 'ID,Net\n101,1\n102,"2\n103,3'],
  ])('names the cause: %s', async (name, file) => {
    await expect(read(file)).rejects.toMatchObject({
      code: 'FILE_UNREADABLE',
      message: expect.stringContaining(name),
    });
  });
});
