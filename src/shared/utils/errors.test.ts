import { getErrorMessage, UserFacingError } from './errors';

it('shows the message of a UserFacingError', () => {
  expect(getErrorMessage(new UserFacingError('Choose a photo.'))).toBe('Choose a photo.');
});

it('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new Error('Failed query: insert into trees'))).toBe(
    'Something went wrong. Please try again.',
  );
});

it.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
])('recognises a full disk in the cause "%s"', (message) => {
  const error = new Error('Failed query', { cause: new Error(message) });

  expect(getErrorMessage(error)).toMatch(/out of storage/);
});
