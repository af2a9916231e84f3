import fc from 'fast-check';
import { parseLengthFt } from './parseLengthFt';

const RUN_OPTIONS = { seed: 20270110, numRuns: 5000 };

function expectLengthFt(text, defaultUnit, expectedFt) {
  expect(parseLengthFt(text, defaultUnit)).toEqual({ ok: true, lengthFt: expect.closeTo(expectedFt, 4) });
}

test.each([`12' 6-1/2"`, `12’ 6½”`, `12'-6 1/2"`, '12 6 1/2', `12'6-1/2"`, `12'6.5"`, `12' 6 1/2''`, '12-6-1/2'])(
  '%s is 12.5417 ft',
  text => {
    expectLengthFt(text, 'ft', 12.54167);
  },
);

test.each([
  `12'6`,
  '12-6',
  '12ft 6in',
  '12 feet 6 inches',
  '150"',
  '12.5',
  '12,5',
  '12 1/2',
  '12½',
  `12.5'`,
  ' 12 FT. 6 IN. ',
])('%s is 12.5 ft', text => {
  expectLengthFt(text, 'ft', 12.5);
});

test.each([
  ['6', 6],
  ['5 1/2', 5.5],
  ['5-1/2', 5.5],
  ['5-3/8', 5.375],
  ['½', 0.5],
  [`1'`, 12],
])('%s in a depth field is %d inches', (text, inches) => {
  expectLengthFt(text, 'in', inches / 12);
});

// 3.8 ÷ 0.3048 = 12.46719; 0.14 ÷ 0.3048 = 0.45932
test.each([
  ['3.8m', 'ft', 12.46719],
  ['380 cm', 'in', 12.46719],
  ['140mm', 'm', 0.45932],
  ['3,8', 'm', 12.46719],
  ['140', 'mm', 0.45932],
  [`12'`, 'm', 12],
])('%s in a field of %s is %d ft', (text, defaultUnit, expectedFt) => expectLengthFt(text, defaultUnit, expectedFt));

test.each([
  `12' 14"`,
  '53/8',
  '1/0',
  '12..5',
  '1e3',
  '-4',
  '0',
  'abc',
  '',
  `12.5' 6"`,
  `6" 12'`,
  'Infinity',
  '0x10',
  '1 2 3',
])('"%s" is an error that says what to type', text => {
  expect(parseLengthFt(text, 'ft')).toEqual({ ok: false, message: expect.stringMatching(/type/i) });
});

test('feet and inches without marks are an error in a depth field', () => {
  expect(parseLengthFt('5-6', 'in').ok).toBe(false);
});

test('1,000 ft is the longest length', () => {
  expectLengthFt('1,000', 'ft', 1000);
  expect(parseLengthFt(`1000' 1"`, 'ft')).toEqual({ ok: false, message: 'Type a length up to 1,000 ft' });
});

test('any feet, inches and sixteenths parse to their sum', () => {
  const property = fc.property(fc.nat(999), fc.nat(11), fc.integer({ min: 1, max: 15 }), (feet, inches, sixteenths) => {
    expectLengthFt(`${feet}' ${inches}-${sixteenths}/16"`, 'ft', feet + (inches + sixteenths / 16) / 12);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('arbitrary text gives an error or a length within the limits', () => {
  const tokens = fc.constantFrom(...`0 1 9 12 . , ' " - / ½ ’ m ft in e`.split(' '), ' ');
  const property = fc.property(
    fc.oneof(fc.string({ unit: tokens }), fc.string({ unit: 'binary' })),
    fc.constantFrom('ft', 'in', 'm', 'mm'),
    (text, defaultUnit) => {
      const parsed = parseLengthFt(text, defaultUnit);
      expect(parsed.ok ? parsed.lengthFt > 0 && parsed.lengthFt <= 1000 : parsed.message.length > 0).toBe(true);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
