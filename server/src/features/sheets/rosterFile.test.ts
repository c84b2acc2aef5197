import { describe, expect, it } from 'vitest';
import { EXPECTED, readHere, ROSTER_SAMPLES, sampleFile, savedAs, workbook } from './testing/sampleFiles';
import type { ReadingChoices } from './readFile';

const read = async (file: string | Buffer, choices?: ReadingChoices) =>
  (await readHere('roster', file, choices)).content;
const births = (...dates: string[]) =>
  `ID\tDOB\n${dates.map((date, index) => `${index + 1}\t${date}`).join('\n')}`;

describe('roster files', () => {
  it.each(ROSTER_SAMPLES)('reads %s', async (name) => {
    const content = await read(sampleFile(name));
    expect(content).toMatchObject({
      problems: [],
      rows: EXPECTED.roster.map(({ employeeId, dob }) => ({ employeeId, dob })),
    });
    expect(content?.rows.map((row) => row.name)).toEqual([
      'Peña, José',
      'O’Neil, Dana',
      'Muñoz, Inés',
      'Lee, Sam',
      'Ávila, Zoë',
    ]);
  });

  it('finds an accent that comes only late in a Windows file', async () => {
    const plain = Array.from({ length: 3000 }, (_, index) => `${index},Sam,1988-04-19\n`).join('');
    const content = await read(Buffer.from(`ID,Name,DOB\n${plain}X1,Peña,1988-04-19`, 'latin1'));
    expect(content?.rows.at(-1)?.name).toBe('Peña');
  });

  it('lets a stray byte harm no other name', async () => {
    const [before, after] = ['ID,Name,DOB,Note\n1,Peña,1988-04-19,', '\n2,Nguyễn,1988-04-19,'];
    for (const mark of ['', '\ufeff']) {
      const file = Buffer.concat([Buffer.from(mark + before), Buffer.from([0xa0]), Buffer.from(after)]);
      expect((await read(file))?.rows).toMatchObject([{ name: 'Peña' }, { name: 'Nguyễn' }]);
    }
  });

  it('drops invisible characters from every cell', async () => {
    const file =
      'I\u200bD,Na\u00adme,DOB,Email\n\u200e007,Pe\u034fña,\u202a1988-04-19,mailto:A\u2060@b.example';
    expect((await read(file))?.rows).toMatchObject([
      { employeeId: '007', name: 'Peña', dob: '1988-04-19', email: 'a@b.example' },
    ]);
  });

  it.each(['xlsx', 'biff8', 'ods', 'xlml', 'xlsb'] as const)(
    'reads dates, padded IDs and accents from %s',
    async (type) => {
      const file = savedAs(type, [
        ['ID', 'Name', 'DOB'],
        [[7, '00000'], 'Nguyễn Peña', [32236, 'dd/mm/yyyy']],
      ]);
      expect((await read(file))?.rows).toMatchObject([
        { employeeId: '00007', name: 'Nguyễn Peña', dob: '1988-04-03' },
      ]);
    },
  );

  it('reads the entities of a web page, and leaves its dates to the column', async () => {
    const row = (...cells: string[]) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
    const rows =
      row('ID', 'Name', 'DOB') +
      row('007', 'Pe&ntilde;a Jos&#233;', '03/04/1988') +
      row('8', 'Zoë', '19/04/1988');
    expect((await read(`\ufeff\n<!DOCTYPE html><html><table>${rows}</table></html>`))?.rows).toMatchObject([
      { employeeId: '007', name: 'Peña José', dob: '1988-04-03' },
      { name: 'Zoë' },
    ]);
  });

  it('reads contact details and residence', async () => {
    const content = await read(
      'Clave,Nombre,Apellido paterno,Apellido materno,Fecha Nac.,Correo electrónico,Celular,Home State,País,Work State\n' +
        '1,José,Peña,Ruiz,19/04/1988,Jose@Example.com,(312) 555-0142,Illinois,,TX\n' +
        '2,Inés,Muñoz,,31/01/2001,n/a,55 1234 5678,Jalisco,México,TX',
    );
    expect(content?.rows).toEqual([
      {
        row: 2,
        employeeId: '1',
        dob: '1988-04-19',
        name: 'Peña Ruiz, José',
        email: 'jose@example.com',
        phone: '+13125550142',
        country: 'US',
        state: 'IL',
      },
      {
        row: 3,
        employeeId: '2',
        dob: '2001-01-31',
        name: 'Muñoz, Inés',
        phone: '+525512345678',
        country: 'MX',
      },
    ]);
  });

  it.each(['T - Terminated', 'Terminated - Voluntary', 'B', 'Baja'])(
    'skips the status %s',
    async (status) => {
      expect(await read(`ID,DOB,Status\n1,1988-04-19,${status}\n2,1988-04-19,A - Active`)).toMatchObject({
        leavers: [{ row: 2 }],
        rows: [{ row: 3 }],
      });
    },
  );

  it('reads abbreviated headings, and a phone of zeros as none', async () => {
    const content = await read(
      'No. Trab,Nombre(s),Ap. Paterno,Fecha Nac.,Tel\n1,José,Peña,19/04/1988,000-000-0000',
    );
    expect(content?.rows).toEqual([{ row: 2, employeeId: '1', dob: '1988-04-19', name: 'Peña, José' }]);
  });

  it('skips a repeated person, a former employee and a head count', async () => {
    const content = await read(
      'ID,DOB,Status\n1,1988-04-19,Active\n01,1988-04-19,Active\n2,1990-01-01,Terminated\nTotal,3,',
    );
    expect(content).toMatchObject({
      rows: [{ row: 2 }],
      problems: [],
      skipped: [{ row: 3 }],
      leavers: [{ row: 4 }],
    });
  });

  it.each([
    ['ID,DOB\n007,1988-04-19\n7,1990-01-01', 3, /Row 2 gives the same employee ID/],
    ['ID,DOB\n,1988-04-19', 2, /ID is empty/],
    ['ID,DOB,Email\n1,1988-04-19,jose@', 2, /not an e-mail/],
    ['ID,DOB,Phone\n1,1988-04-19,555', 2, /not a phone/],
    ['ID,DOB,State\n1,1988-04-19,Jalisco', 2, /not a US state/],
    [births('2/30/1988'), 2, /not a date/],
    [births('1988'), 2, /not a date/],
    [births('XX/XX/1988'), 2, /not a date/],
    [births('2029-04-19'), 2, /not in the past/],
    [births('4/19/1988', '5/20/1988', '21/6/1988'), 4, /month comes first/],
  ])('reports %j', async (file, row, message) => {
    expect((await read(file))?.problems).toEqual([
      expect.objectContaining({ row, message: expect.stringMatching(message) }),
    ]);
  });
});

describe('dates of birth', () => {
  it.each([
    '1988-04-19T00:00:00Z',
    '1988-04-19-08:00',
    '1988/4/19',
    '19880419',
    '04191988',
    '4/19/1988 12:00:00 AM',
    '19.04.88',
    '19-Apr-88',
    '19APR1988',
    'Tuesday, April 19th, 1988',
    '19 de abril de 1988',
    '19/abr./1988',
    "'04/19/1988",
    '32252',
  ])('reads %s', async (text) => {
    expect((await read(births(text)))?.rows).toMatchObject([{ dob: '1988-04-19' }]);
  });

  it.each(['1', 'true'])('counts days from 1904 in a workbook marked date1904="%s"', async (mark) => {
    const file = workbook(
      {
        People: [
          ['ID', 'DOB'],
          [1, 30790],
        ],
      },
      (xml) => xml.replace('<sheets>', `<workbookPr date1904="${mark}"/><sheets>`),
    );
    expect((await read(file))?.rows).toMatchObject([{ dob: '1988-04-19' }]);
  });

  it.each([
    ['DOB (DD/MM/YYYY)', '1988-04-03'],
    ['Fecha de nacimiento (dd/mm/aaaa)', '1988-04-03'],
    ['DOB (mm/dd/yyyy)', '1988-03-04'],
  ])('takes the order from the heading %s', async (heading, dob) => {
    expect(await read(`ID,${heading}\n1,03/04/1988`)).toMatchObject({ warnings: [], rows: [{ dob }] });
  });

  it('puts a two-digit year in the past', async () => {
    expect((await read(births('1/31/09', '1/31/27')))?.rows).toMatchObject([
      { dob: '2009-01-31' },
      { dob: '1927-01-31' },
    ]);
  });

  it('lets one date settle the order of the column', async () => {
    const content = await read(births('03/04/1988', '19/04/1988'));
    expect(content).toMatchObject({ warnings: [], rows: [{ dob: '1988-04-03' }, { dob: '1988-04-19' }] });
  });

  it('says when it assumed month first, and takes the other order', async () => {
    expect(await read(births('03/04/1988'))).toMatchObject({
      dateOrder: 'monthFirst',
      warnings: [expect.stringContaining('month first')],
      rows: [{ dob: '1988-03-04' }],
    });
    expect((await read(births('03/04/1988'), { dateOrder: 'dayFirst' }))?.rows).toMatchObject([
      { dob: '1988-04-03' },
    ]);
  });
});
