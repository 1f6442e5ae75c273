// The same few bills, as people lay them out.
import { csv, dateCell, filed, leftOutOf, read, refusal, text, workbook } from './files';

const TWO_BILLS = {
  Electricity: { '2026-01': 8150, '2026-02': 7725 },
  Gas: { '2026-01': 6125, '2026-02': 5890 },
};
const NEW_YEAR = { Water: { '2025-11': 2000, '2025-12': 2100, '2026-01': 2200, '2026-02': 2300 } };

async function expectBills(file, actuals, choices) {
  const result = await filed(file, choices);
  const { asks, errors } = result;
  expect({ actuals: result.actuals, errors, asks }).toEqual({ actuals, errors: [], asks: [] });
  return result;
}

// prettier-ignore
test.each([
  ['Turkish months across', '2026 Faturaları / Gider;Ocak;Şubat;Mart;Toplam;Ortalama / Elektrik Faturası;81,50;77,25;;158,75;79,38 / Doğal Gaz;61,25;58,90;-;120,15;60,08 / GENEL TOPLAM;142,75;136,15;0;278,90;'],
  ['the year in the corner', '2026,Jan,Feb / Electric,81.50,77.25 / Gas,61.25,58.90'],
  ['the year over the months', ',2026, / Bill,Jan,Feb / Electric,81.50,77.25 / Gas,61.25,58.90'],
  ['a year beside each label', 'Year,Bill,Jan,Feb / 2026,Electric,81.50,77.25 / ,Gas,61.25,58.90'],
  ['numbered months across', 'Bills 2026 / Bill,1,2,3 / Electric,81.50,77.25, / Gas,61.25,58.90,'],
  ['short months across', ',Jan-26,Feb-26 / Electricity,81.50,77.25 / Electricity kWh,301,288 / Gas,61.25,58.90 / ,142.75,136.15'],
  ['groups of rows across', 'Bill,2026-01,2026-02 / Electricity,, / kWh,301,288 / Cost,81.50,77.25 / Gas,, / m3,90,87 / Cost,61.25,58.90'],
  ['two labels across', ',,Jan 2026,Feb 2026 / Electricity,kWh,301,288 / ,£,81.50,77.25 / Gas,kWh,901,870 / ,£,61.25,58.90'],
  ['a group and a provider across', 'Group,Bill,Provider,Due day,01/2026,02/2026 / Utilities,Electricity,Octopus,5,81.50,77.25 / ,Gas,British Gas,15,61.25,58.90'],
  ['a budget beside each month', 'Bills 2026 / ,Jan,,Feb, / ,Budget,Actual,Budget,Actual / Electricity,80,81.50,80,77.25 / Gas,60,61.25,60,58.90'],
  ['a salary across', 'Item,Jan 26,Feb 26 / Salary,2400,2400 / Electricity,81.50,77.25 / Gas,61.25,58.90 / Total expenses,142.75,136.15'],
  ['a Turkish two-row header', 'Dönem;Elektrik;;Doğalgaz; / ;Tüketim;Tutar;m³;TL / Ocak 2026;301;81,50;90;61,25 / Şubat 2026;288;77,25;87;58,90'],
  ['the bills under what is measured', ',Usage,,Cost, / Month,Electricity,Gas,Electricity,Gas / 2026-01,301,90,81.50,61.25 / 2026-02,288,87,77.25,58.90'],
  ['a row of units', 'Month,Electricity,Electricity,Gas,Gas / ,kWh,$,therms,$ / 2026-01,301,81.50,90,61.25 / 2026-02,288,77.25,87,58.90'],
  ['a group name', ',Utilities,, / Month,Electricity,Gas,Total / 2026-01,81.50,61.25,142.75 / 2026-02,77.25,58.90,136.15'],
  ['three header rows', ',2026,,, / ,Electricity,,Gas, / Month,kWh,Cost,kWh,Cost / Jan,301,81.50,901,61.25 / Feb,288,77.25,870,58.90'],
  ['a cost after each usage', 'Month,Electricity kWh,Cost,Gas (ccf),Cost / 2026-01,301,81.50,90,61.25 / 2026-02,288,77.25,87,58.90'],
  ['an unknown unit', 'Month,Electricity (x),Electricity (£),Gas,Gas cost / 2026-01,301,81.50,90,61.25 / 2026-02,288,77.25,87,58.90'],
  ['Turkish helpers', 'Sıra;Ay;Elektrik;Birim Fiyat;Elektrik Kümülatif;Artış Oranı;Gaz;Son Ödeme Günü;Aylık Toplam / 1;01.2026;81,50;2,59;81,50;;61,25;15;142,75 / 2;02.2026;77,25;2,59;158,75;%5;58,90;16;136,15'],
  ['unnamed sums', 'Month,Electricity,Gas,Both,So long / 2026-01,81.50,61.25,142.75,142.75 / 2026-02,77.25,58.90,136.15,278.90'],
  ['the parts of a bill', 'Month,Standing,Supply,Electricity,Gas / 2026-01,10,71.50,81.50,61.25 / 2026-02,10,67.25,77.25,58.90'],
  ['a template', 'Ev giderleri (2026) / Ay;Elektrik;Gaz;Toplam / Ocak;81,50;61,25;142,75 / Şubat;77,25;58,90;136,15 / Mart;0;0;0 / Nisan;;;0 / 2026 Toplamı;158,75;120,15;278,90'],
  ['numbered months under a title', 'Year:,2026 / Month,Electricity,Gas / 1,81.50,61.25 / 2,77.25,58.90'],
  ['a printing date in the title', 'Bills 2026 / Printed 6 Jan 2027 / Month,Electricity,Gas / Jan,81.50,61.25 / Feb,77.25,58.90'],
  ['days with the year in the title', 'Bills for 2026 / Date,Category,Amount / Jan 15,Electricity,81.50 / Feb 15,Electricity,77.25 / Jan 20,Gas,61.25 / Feb 21,Gas,58.90'],
  ['a date written once', 'Month,Bill,Amount / 2026-01,Electricity,81.50 / ,Gas,61.25 / ,Total,142.75 / 2026-02,Electricity,77.25 / ,Gas,58.90'],
  ['a category written once', 'Category,Month,Amount / Electricity,2026-01,81.50 / ,2026-02,77.25 / Gas,2026-01,61.25 / ,2026-02,58.90'],
  ['a heading for each month', 'Bill,Amount / January 2026, / Electricity,81.50 / Gas,61.25 / February 2026, / Electricity,77.25 / Gas,58.90'],
  ['a table for each month', 'Ocak 2026 / Fatura;Tutar / Elektrik;81,50 / Gaz;61,25 / Şubat 2026 / Fatura;Tutar / Elektrik;77,25 / Gaz;58,90'],
  ['a table for each bill', 'Electricity / Date,Amount / 2026-01,81.50 / 2026-02,77.25 /  / Gas / Date,Amount / 2026-01,61.25 / 2026-02,58.90'],
  ['tables side by side', 'Electricity,,,Gas, / Date,Amount,,Date,Amount / 2026-01-05,81.50,,2026-02-20,58.90 / 2026-02-05,77.25,,2026-01-20,61.25'],
  ['a summary underneath', 'Month,Electricity,Gas / 2026-01,81.50,61.25 / 2026-02,77.25,58.90 /  / Summary,Electricity,Gas / Highest,81.50,61.25'],
  ['Turkish billing periods', 'İlk Okuma Tarihi;Son Okuma Tarihi;Son Ödeme Tarihi;Elektrik (TL);Gaz (TL) / 28.12.2025;27.01.2026;10.02.2026;81,50;61,25 / 27.01.2026;26.02.2026;10.03.2026;77,25;58,90'],
  ['a period in one cell', 'Billing period;Electric;Gas / Dec 28 - Jan 27, 2026;81.50;61.25 / 01/28/2026 - 02/26/2026;77.25;58.90'],
  ["a utility's download", 'Name,A Person / Account Number,1234567 /  / TYPE,START DATE,END DATE,USAGE,UNITS,COST,NOTES / Electric billing,2026-01-02,2026-01-31,301,kWh,$81.50, / Electric billing,2026-02-01,2026-03-02,288,kWh,$77.25, / Natural gas billing,2026-01-02,2026-01-31,90,therms,$61.25, / Natural gas billing,2026-02-01,2026-03-02,87,therms,$58.90,'],
  ['Turkish income rows', 'Tarih;İşlem Türü;Kategori;Tutar / 05.01.2026;Gider;Elektrik;81,50 / 06.01.2026;Gelir;Maaş;24.000,00 / 07.01.2026;Gider;Doğalgaz;61,25 / 05.02.2026;Gider;Elektrik;77,25 / 06.02.2026;Virman;Birikim;500,00 / 07.02.2026;Gider;Doğalgaz;58,90'],
  ['money out and money in', 'Date,Description,Paid out,Paid in,Balance / 2026-01-05,ELECTRICITY 88213,81.50,,918.50 / 2026-01-06,ACME,,2400.00,3318.50 / 2026-01-07,GAS,61.25,,3257.25 / 2026-02-05,ELECTRICITY 90417,77.25,,3180.00 / 2026-02-07,GAS,58.90,,3121.10'],
  ['a Turkish statement', 'Hesap No;1234567 / Başlangıç;01.01.2026 / Bakiye;06.01.2027;3.121,10 /  / Tarih;Açıklama;Dekont No;Tutar;Bakiye / 05.01.2026;Elektrik faturası;11;-81,50;918,50 / 06.01.2026;Maaş;12;+2.400,00;3.318,50 / 07.01.2026;Doğalgaz;15;-61,25;3.257,25 / 05.02.2026;Elektrik faturası;19;-77,25;3.180,00 / 07.02.2026;Doğalgaz;21;-58,90;3.121,10'],
  ['debits marked with letters', 'Tarih;Kategori;B/A;Tutar / 2026-01;Elektrik;B;81,50 / 2026-01;Elektrik;A;5,00 / 2026-01;Gaz;B;61,25 / 2026-02;Elektrik;B;77,25 / 2026-02;Gaz;B;58,90'],
  ['a way of paying that is no income', 'Date,Bill,Amount,Paid via / 2026-01,Electric,81.50,Credit / 2026-01,Gas,61.25,Transfer / 2026-02,Electric,77.25,Credit / 2026-02,Gas,58.90,Transfer'],
  ["a bank's own types", 'Type,Date,Description,Amount,Balance / CARD,2026-01-05,Electric,-81.50,900 / DD,2026-01-07,Gas,-61.25,800 / CARD,2026-02-05,Electric,-77.25,700 / DD,2026-02-07,Gas,-58.90,600'],
  ['a quantity beside each amount', 'Ay;Elektrik;;Gaz; / ;Miktar;Tutar;Miktar;Tutar / 2026-01;301;81,50;90;61,25 / 2026-02;288;77,25;87;58,90'],
  ['dashes for units, and a total with no label', 'Month,Electricity,Gas / ,-,- / 2026-01,81.50,61.25 / 2026-02,77.25,58.90 / ,158.75,120.15'],
  ['a unit in brackets that is not known', 'Month,Electricity (xyz),Electricity cost,Gas (ft³),Gas / 2026-01,301,81.50,90,61.25 / 2026-02,288,77.25,87,58.90'],
  ['periods between readings', 'Previous reading,Current reading,Electric,Gas / 2026-01-01,2026-01-30,81.50,61.25 / 2026-01-31,2026-03-02,77.25,58.90'],
  ['a supplier in brackets', 'Month,Electric (ConEd),Gas / 2026-01,81.50,61.25 / 2026-02,77.25,58.90'],
  ['tables side by side under other headers', 'Read on,Electricity,,Paid on,Gas / 2026-01-05,81.50,,2026-02-20,58.90 / 2026-02-05,77.25,,2026-01-20,61.25'],
  ['a date for each bill', 'Electricity date,Electricity,Gas date,Gas / 2026-01-05,81.50,2026-02-20,58.90 / 2026-02-05,77.25,2026-01-20,61.25'],
  ['a table for each month, side by side', 'January 2026,,February 2026, / Bill,Amount,Bill,Amount / Electricity,81.50,Gas,58.90 / Gas,61.25,Electricity,77.25'],
  ['another table underneath', 'Month,Electricity / 2026-01,81.50 / 2026-02,77.25 /  / When,Gas / 2026-01,61.25 / 2026-02,58.90'],
  ['income under its own heading', 'Date,Item,Amount / 2026-01,Electricity,81.50 / 2026-01,Gas,61.25 / 2026-02,Electricity,77.25 / 2026-02,Gas,58.90 /  / Income / 2026-01,Acme,2400'],
  ['a group of income across', 'Item,Jan 2026,Feb 2026 / Income / Acme,2400,2450 / Bills / Electricity,81.50,77.25 / Gas,61.25,58.90'],
  ['the days of payment across', 'Bill,Jan 2026,Feb 2026 / Electricity,81.50,77.25 / Paid on,2026-02-03,2026-03-02 / Gas,61.25,58.90'],
  ['balances above a statement', 'Opening,2026-01-01,1000.00 / Closing,2026-02-28,721.10 /  / Date,Payee,Amount / 2026-01-05,Electric,-81.50 / 2026-01-07,Gas,-61.25 / 2026-02-05,Electric,-77.25 / 2026-02-07,Gas,-58.90'],
  ['labels after the months', 'Total,Jan 2026,Feb 2026,Bill / 158.75,81.50,77.25,Electricity / 120.15,61.25,58.90,Gas'],
  ['German', 'Monat;Stromkosten;Verbrauch;Gas;Summe / Jan. 2026;81,50;301;61,25;142,75 / Februar 2026;77,25;288;58,90;136,15'],
  ['French', 'Charges 2026 / ;janv.;févr. / Électricité;81,50 €;77,25 € / Gaz;61,25 €;58,90 €'],
  ['debits under Details', 'Details,Date,Description,Amount / DEBIT,2026-01,Electric #12 01/5,-81.50 / DEBIT,2026-01,Gas JPM99cq4l5s,-61.25 / CREDIT,2026-01,Acme,900 / DEBIT,2026-02,Electric #14 02/5,-77.25 / DEBIT,2026-02,Gas JPM99lj8bsd,-58.90'],
  ['a salary with no type', 'Date,Category,Amount / 2026-01,Electric,81.50 / 2026-01,Salary,2400 / 2026-01,Gas,61.25 / 2026-02,Electric,77.25 / 2026-02,Gas,58.90'],
])('%s', (_, rows) => expectBills(text(rows), TWO_BILLS));

// prettier-ignore
test.each([
  ['a column per year', 'Su faturaları / Ay;2025;2026;Fark / Ocak;;22,00; / Şubat;;23,00; / Kasım;20,00;;1,00 / Aralık;21,00;;1,00'],
  ['years under a bill', ',Water, / Month,2025,2026 / Jan,,22 / Feb,,23 / Nov,20, / Dec,21,'],
  ['a year in each header', 'Month,Water 2025,Water 2026 / Jan,,22 / Feb,,23 / Nov,20, / Dec,21,'],
  ['years beside a category', 'Month,Category,2025,2026 / Jan,Water,,22 / Feb,Water,,23 / Nov,Water,20, / Dec,Water,21,'],
  ['years under a word', 'Water / Month,Year, / ,2025,2026 / Jan,,22 / Feb,,23 / Nov,20, / Dec,21,'],
  ['a year in each label', ',Jan (£),Feb (£),Nov (£),Dec (£) / Water 2025,,,20,21 / Water 2026,22,23,,'],
  ['last year beside this one', 'Bills 2026 / Month,Water,Water 2025 / Jan,22, / Feb,23, / Nov,,20 / Dec,,21'],
  ['the bill in the corner', 'Water,Nov 2025,Dec 2025,Jan 2026,Feb 2026 / Cost,20,21,22,23 / Gallons,900,910,920,930'],
  ['a row per year', 'Water / Year,Jan,Feb,Nov,Dec,Total / 2025,,,20,21,41 / 2026,22,23,,,45'],
  ['a heading for each year', 'Month,Water / 2025, / Nov,20 / Dec,21 / Total,41 / 2026, / Jan,22 / Feb,23'],
  ['a table for each year', '2025 / Month,Water / Nov,20 / Dec,21 /  / 2026 / Month,Water,Notes / Jan,22, / Feb,23,late'],
  ['a year in each corner', '2025,Water / Nov,20 / Dec,21 / 2026,Water / Jan,22 / Feb,23'],
  ['years side by side', '2025,,,2026, / Month,Water,,Month,Water / Nov,20,,Jan,22 / Dec,21,,Feb,23'],
  ['a table across for each year', '2025,Nov,Dec / Water,20,21 /  / 2026,Jan,Feb / Water,22,23'],
  ['two years over the months', ',2025,,2026, / ,Nov,Dec,Jan,Feb / Water,20,21,22,23'],
  ['a title with two years', 'Winter 2025/26 / Month,Water / Nov,20 / Dec,21 / Jan,22 / Feb,23'],
  ['the year only at the top', 'Yıl;Ay;Su / 2025;Kasım;20 / ;Aralık;21 / ;Ocak;22 / ;Şubat;23'],
  ['the newest first', 'Year,Month,Water / 2026,2,23 / ,1,22 / 2025,12,21 / ,11,20'],
  ['the year in the first date', 'Month,Water / Nov 2025,20 / Dec,21 / Jan 2026,22 / Feb,23'],
  ['short years', 'Ay;Su / Kas 25;20 / Ara 25;21 / Oca 26;22 / Şub 26;23'],
  ['short years in figures', 'Month,Water / 11/25,20 / 12/25,21 / 01/26,22 / 02/26,23'],
  ['midpoints at the turn of a month', 'From,To,Water / 2025-10-18,2025-11-17,20 / 2025-11-17,2025-12-16,21 / 2025-12-16,2026-01-15,22 / 2026-01-15,2026-02-18,23'],
])('%s', (_, rows) => expectBills(text(rows), NEW_YEAR));

test('an unfamiliar name is a bill, even with a word that can mean a quantity', async () => {
  const names = [
    'Council Tax',
    'Water rates',
    'Day care',
    'Credit card',
    'Emlak Vergisi',
    'Turkcell',
  ];
  const headers = [
    ...names,
    'Service charge',
    'Rent per month',
    'HBO Max',
    'Storage unit',
    'Income Tax',
  ];
  const row = (month) =>
    `2026-0${month},${headers.map((_, at) => 40.15 + (((at + 3) ** 3 * month ** 2) % 47))}`;
  const { groups } = await filed(csv(`Month,${headers}`, row(1), row(2), row(3)));
  expect(groups.map(({ name }) => name)).toEqual(headers);
});

test.each([
  ['no year', 'Month,Water / Nov,20 / Dec,21 / Jan,22 / Feb,23'],
  ['one year over two', 'Bills 2026 / Month,Water / Nov,20 / Dec,21 / Jan,22 / Feb,23'],
  ['days that look like years', 'Date,Water / Nov 15,20 / Dec 15,21 / Jan 15,22 / Feb 15,23'],
])('the year is asked for with %s', async (_, rows) => {
  await expect(read(text(rows))).rejects.toMatchObject(refusal('ask.firstYear'));
  await expectBills(text(rows), NEW_YEAR, { firstYear: 2025 });
});

test("a flatmate's share of the total is no bill", async () => {
  const file = text(
    '2026,Jan,Feb,Mar / Gas,60,50,41 / Rent,900,900,900 / Total,960,950,941 / My half,480,475,470.5',
  );
  expect(Object.keys((await filed(file)).actuals)).toEqual(['Gas', 'Rent']);
});

test("therms make a download gas, and its bill is the month's own charges", () =>
  expectBills(
    text(
      'Bill Date,Previous Balance,Payments,Current Charges,Total Amount Due,Therms / 2026-01,30,0,24.80,54.80,15',
    ),
    { Gas: { '2026-01': 2480 } },
  ));

test('the report says whether the chosen columns make the total', async () => {
  const file = text('Month,Gas,Water,Total / 2026-01,10,5,15 / 2026-02,11,5,20');
  expect((await read(file)).total).toEqual({
    checked: 2,
    addsUp: false,
    differing: 1,
    row: 3,
    period: '2026-02',
  });
  const withRow = text('Month,Gas / 2026-01,10 / 2026-02,11 / Sum,21');
  expect((await read(withRow)).total).toMatchObject({ checked: 1, differing: 0 });
});

describe('statements', () => {
  test('the sign of a payment can be reversed', async () => {
    const file = text('Date,Payee,Amount / 2026-01,Gas,-10 / 2026-02,Gas,-11 / 2026-02,Acme,900');
    expect(leftOutOf(await read(file))).toEqual(['row 4: positive']);
    const reversed = await filed(file, { payments: 'positive', filing: { ':acme': 'Acme' } });
    expect(reversed.actuals).toEqual({ Acme: { '2026-02': 90000 } });
    expect(leftOutOf(await read(file, { payments: 'positive' }))).toEqual([
      'row 2: positive',
      'row 3: positive',
    ]);
  });

  test('of many payees only the ticked ones are bills, and the likely ones come first', async () => {
    const shops = Array.from({ length: 300 }, (_, at) => `2026-01-09,Shop ${at},-5`);
    const bills = [1, 2].flatMap((month) => [
      `2026-0${month}-03,THAMES WATER DD 00${month}4471,-30`,
    ]);
    const file = csv('Date,Payee,Amount', ...shops, ...bills);
    const { groups, actuals } = await filed(file);
    expect(actuals).toEqual({ Water: { '2026-01': 3000, '2026-02': 3000 } });
    expect(groups[0].label).toBe('Thames Water');
  });

  test('a payee of every month is ticked, and a shop with a bill’s word in its name is not', async () => {
    const shops = Array.from({ length: 20 }, (_, at) => `2026-01-09,Shop ${at},-5`);
    const power = [1, 2, 3, 4, 5].map(
      (month) => `2026-0${month}-03,CON ED 99${month}12 PPD ID: 246246,-90`,
    );
    const file = csv('Date,Payee,Amount', ...shops, '2026-02-11,GAS N GO,-30', ...power);
    const { groups } = await filed(file);
    expect(groups.flatMap(({ name }) => name ?? [])).toEqual(['Con Ed']);
  });

  test('a currency column raises the question, and the other rows are listed', async () => {
    const file = text('Date,Category,Amount,Currency / 2026-01,Gas,10,EUR / 2026-02,Gas,9,CHF');
    await expect(read(file)).rejects.toMatchObject(
      refusal('ask.currency', { answers: ['EUR', 'CHF'] }),
    );
    const result = await expectBills(file, { Gas: { '2026-01': 1000 } }, { currency: 'EUR' });
    expect(leftOutOf(result)).toEqual(['row 3: currency']);
  });
});

describe.each(['xlsx', 'xls'])('.%s', (bookType) => {
  const book = (sheets, merges) => workbook(sheets, { bookType, merges });

  // prettier-ignore
  test.each([
    ['merged headers', TWO_BILLS, { Sayfa1: [['2026 Yılı Faturaları'], ['Ay', 'Elektrik', null, 'Doğalgaz'], [null, 'kWh', 'Tutar', 'Sm³', 'Tutar'], ['Ocak', 301, 81.5, 90, 61.25], ['Şubat', 288, 77.25, 87, 58.9]] }, ['A1:E1', 'A2:A3', 'B2:C2', 'D2:E2']],
    ['merged dates', TWO_BILLS, { Bills: [['Month', 'Bill', 'Cost'], [dateCell(46023), 'Electricity', 81.5], [null, 'Gas', 61.25], [dateCell(46054), 'Electricity', 77.25], [dateCell(46054), 'Gas', 58.9]] }, ['A2:A3']],
    ['dates across', TWO_BILLS, { Bills: [[null, dateCell(46023), dateCell(46054)], ['Electricity', 81.5, 77.25], ['Gas', 61.25, 58.9]] }],
    ['a sheet per bill', TWO_BILLS, { Elektrik: [['Tarih', 'Tutar'], ['2026-01', 81.5], ['2026-02', 77.25]], Gaz: [['Dönem', 'm3', 'Tutar'], ['2026-01', 9, 61.25], ['2026-02', 8, 58.9]] }],
    ['a sheet per month', TWO_BILLS, { 'Jan 2026': [['Bill', 'Amount'], ['Electricity', 81.5], ['Gas', 61.25]], 'Feb 2026': [['Bill', 'Amount'], ['Electricity', 77.25], ['Gas', 58.9]] }],
    ['merged years', NEW_YEAR, { Bills: [['Year', 'Month', 'Water'], [2025, 'Nov', 20], [null, 'Dec', 21], [2026, 'Jan', 22], [null, 'Feb', 23]] }, ['A2:A3', 'A4:A5']],
    ['merged years across', NEW_YEAR, { Su: [['Fatura', 2025, null, 2026], [null, 'Kasım', 'Aralık', 'Ocak', 'Şubat'], ['Su', 20, 21, 22, 23]] }, ['A1:A2', 'B1:C1', 'D1:E1']],
    ['a summary and a sheet per year', NEW_YEAR, { Summary: [['Month', 2025, 2026], ['Jan', 0, 22]], 'Bills 2026': [['Bills 2025'], ['Month', 'kWh', 'Water'], ['Jan', 1, 22], ['Feb', 2, 23]], 'Bills 2025': [['Month', 'Water'], ['Nov', 20], ['Dec', 21]] }],
    ['sheets with other words', NEW_YEAR, { 2025: [['Date', 'Category', 'Cost'], ['2025-11', 'Water', 20], ['2025-12', 'Water', 21]], 2026: [['Tarih', 'Kategori', 'Tutar'], ['2026-01', 'Su', 22], ['2026-02', 'Su', 23]] }],
    ['unnamed sheets of different years', NEW_YEAR, { Sheet1: [['Date', 'Water'], ['2025-11', 20], ['2025-12', 21]], Sheet2: [['Date', 'Water'], ['2026-01', 22], ['2026-02', 23]] }],
  ])('%s', (_, actuals, sheets, merges = []) => expectBills(book(sheets, merges), actuals));

  test("a number's format tells a percent or a quantity from money, and gives the currency", async () => {
    const formatted = (v, z) => ({ t: 'n', v, z });
    const row = [
      '2026-01',
      formatted(81.5, '#,##0.00\\ "₺"'),
      formatted(0.05, '0%'),
      formatted(9, '0 "m3"'),
    ];
    const file = book({ Bills: [['Ay', 'Elektrik', 'Zam', 'Su'], row] });
    const result = await expectBills(file, { Electricity: { '2026-01': 8150 } });
    expect(result.currency).toBe('TRY');
    expect(leftOutOf(result)).toEqual(['column Zam: percent', 'column Su: unit']);
  });
});

test("a formula's 0 is no bill, and a typed one is", async () => {
  const rows = [
    ['Month', 'Gas', 'Water'],
    ['2026-01', 0, 5],
    ['2026-02', { t: 'n', v: 0, f: 'D3*2' }, 6],
  ];
  const actuals = { Gas: { '2026-01': 0 }, Water: { '2026-01': 500, '2026-02': 600 } };
  expect(leftOutOf(await expectBills(workbook({ Bills: rows }), actuals))).toEqual([
    'row 3: notBilled',
  ]);
});

test('an error across the sheet has the row and the sheet that a spreadsheet shows', async () => {
  const sheet = (amount) => [
    ['Bill', 'Jan', 'Feb'],
    ['Gas', 1, 2],
    ['Water', 3, amount],
  ];
  const { errors } = await read(workbook({ 2025: sheet(4), 2026: sheet('4o') }));
  expect(errors).toMatchObject([{ sheet: '2026', row: 3, period: '2026-02', category: 'Water' }]);
});
