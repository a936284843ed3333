export function createMockBackupFiles() {
  return { share: jest.fn(), pick: jest.fn(), clearCache: jest.fn() };
}
