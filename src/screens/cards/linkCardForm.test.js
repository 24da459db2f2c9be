import { LINK_FORM_SCHEMA } from './linkCardForm';

const parseForm = (day, month, year) =>
  LINK_FORM_SCHEMA.safeParse({ cardNumber: '10000-000 01', birthDate: { day, month, year } });

test('the typed values become the request', () => {
  expect(parseForm('1', '1', '1990').data).toEqual({ cardNumber: '1000000001', birthDate: '1990-01-01' });
});

test.each([
  ['29', '02', '1990'],
  ['15', '13', '1990'],
  ['15', '01', '90'],
  ['', '', ''],
])('"%s/%s/%s" is an error of the birthDate field', (day, month, year) => {
  expect(parseForm(day, month, year).error.issues).toMatchObject([
    { path: ['birthDate'], message: 'birth_date_invalid' },
  ]);
});
