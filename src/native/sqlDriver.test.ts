import { sqlDriver } from './sqlDriver';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['a', 1]] });
});

async function runQuery() {
  const connection = await sqlDriver.open('diary.db');
  return connection.query('select ?, ?', ['a', null]);
}

it('returns each row as an array of column values', async () => {
  expect(await runQuery()).toEqual([['a', 1]]);
});

it('binds the parameters by position', async () => {
  await runQuery();

  expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith(['a', null]);
});

it('finalizes a statement that succeeds', async () => {
  await runQuery();

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(runQuery()).rejects.toThrow('database or disk is full');
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
