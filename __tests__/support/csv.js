// Shared by the Jest and the browser tests.
const { unparse } = require('papaparse');

const PLAIN = {
  'Policy No': '',
  'Holder Name': '',
  DOB: '',
  Phone: '',
  Email: '',
  'Plan No': '714',
  Term: '20',
  PPT: '',
  Mode: 'YLY',
  'Sum Assured': '200000',
  Premium: '9000',
  DOC: '10/03/2020',
  FUP: '10/03/2027',
  'Maturity Date': '',
  Status: '',
};

/** A CSV of ordinary policies numbered from 200000001, each with the given columns replaced. */
exports.csvOf = (rows) =>
  `${unparse(
    rows.map((row, index) => ({
      ...PLAIN,
      'Policy No': String(200000001 + index),
      'Holder Name': `Client ${String(index + 1).padStart(2, '0')}`,
      ...row,
    })),
    { newline: '\n' }
  )}\n`;
