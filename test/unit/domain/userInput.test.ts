import {isDeletionConfirmed} from '../../../src/domain/accountDeletion';
import {togglePainAnswer} from '../../../src/domain/answers';
import {passwordResetSchema} from '../../../src/domain/credentials';

test.each([
  'name@example.com',
  '  Name@Example.COM ',
  'name@example. com',
  '\u200bname@example.com\u00a0',
  'ｎａｍｅ＠example.com',
])('the email %j is normalised', email => {
  expect(passwordResetSchema.parse({email})).toEqual({
    email: 'name@example.com',
  });
});

test.each([
  [' ', 'Enter your email address.'],
  ['name.example.com', "That doesn't look like an email address."],
])('the email %j is refused with its cause', (email, message) => {
  expect(passwordResetSchema.safeParse({email}).error.issues[0].message).toBe(
    message,
  );
});

test('selecting "none" deselects the pain areas', () => {
  expect(togglePainAnswer(['back', 'hips'], 'none')).toEqual(['none']);
});

test('selecting a pain area deselects "none"', () => {
  expect(togglePainAnswer(['none'], 'back')).toEqual(['back']);
});

test.each([
  ['DELETE', true],
  ['Delete ', true],
  ['DELET', false],
  ['', false],
])('isDeletionConfirmed(%j) is %s', (typedText, expected) => {
  expect(isDeletionConfirmed(typedText)).toBe(expected);
});
