import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  parseCameraLabel,
  parseCameraSerial,
  parseVerificationCode,
} from './cameraLabel';

test.each([
  ['s/n: ab12-cd34 56', undefined],
  ['S/NAB12CD3456', undefined],
  ['Serial No. AB12\u2013CD34\u00A056\u200B\n', undefined],
  ['серийный номер: ав12сd3456', undefined],
  ['Model: DV-200\nS/N: AB12CD3456\nVerification code: qwerty', 'QWERTY'],
  ['www.vendor.example\rAB12CD3456\rQWERTY\rDS-2CD2143G0-I\r', 'QWERTY'],
  ['{SN:AB12CD3456,DT:IPC-A22,SC:L2QWERTY}', 'L2QWERTY'],
  ['{"sn": "AB12CD3456", "code": "QWERTY"}', 'QWERTY'],
])('reads the label %j', (text, verificationCode) => {
  expect(parseCameraLabel(text).value).toEqual({
    serial: 'AB12CD3456',
    verificationCode,
  });
});

test.each([
  [' \n', 'required'],
  ['WIFI:T:WPA;S:Home1234;P:secret123;;', 'serial_format'],
  ['https://shop.example/AB12CD3456', 'serial_format'],
  ['AB12CD3456\nZZ99YY8877', 'serial_format'],
  ['Front door', 'serial_format'],
  ['AB12', 'serial_format'],
  ['AB12CD\u00003456', 'serial_format'],
])('refuses %j', (text, error) => {
  expect(parseCameraLabel(text)).toEqual({ ok: false, error });
});

test('a serial that starts with SN keeps those letters', () => {
  expect(parseCameraSerial('sn12345678').value).toBe('SN12345678');
});

test('case, spaces and dashes do not change a serial', () => {
  const separator = fc.constantFrom('', ' ', '-', '\u2011', '\u202F');
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d[A-Z\d]{5,31}$/),
      separator,
      (serial, text) => {
        expect(
          parseCameraSerial([...serial.toLowerCase()].join(text)).value,
        ).toBe(serial);
      },
    ),
  );
});

test.each([
  ['', { ok: true, value: '' }],
  [' qwe-rty ', { ok: true, value: 'QWERTY' }],
  ['QWE', { ok: false, error: 'verification_code_format' }],
])('parses the verification code %j', (text, expectedResult) => {
  expect(parseVerificationCode(text)).toEqual(expectedResult);
});
