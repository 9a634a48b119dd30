export function createTestSharingServices() {
  return { sharing: { shareFile: jest.fn(async () => {}) } };
}
