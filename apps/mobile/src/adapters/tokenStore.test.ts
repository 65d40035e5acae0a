import { createTokenStore } from './tokenStore';

const mockKeychain = { isLocked: false, items: new Map() };

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after_first_unlock',
  async setItemAsync(key, value, { keychainAccessible = 'when_unlocked' } = {}) {
    mockKeychain.items.set(key, { value, keychainAccessible });
  },
  async getItemAsync(key) {
    const item = mockKeychain.items.get(key);
    if (mockKeychain.isLocked && item?.keychainAccessible === 'when_unlocked') {
      throw new Error('User interaction is not allowed');
    }
    return item?.value ?? null;
  },
  deleteItemAsync: async (key) => mockKeychain.items.delete(key),
}));

function installApp() {
  const items = new Map();
  return createTokenStore({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  });
}

beforeEach(() => Object.assign(mockKeychain, { isLocked: false, items: new Map() }));

it('reads the token while the screen is locked', async () => {
  const tokenStore = installApp();
  await tokenStore.writeToken('token');
  mockKeychain.isLocked = true;

  expect(await tokenStore.readToken()).toBe('token');
});

it('deletes a token that outlived an earlier installation', async () => {
  await installApp().writeToken('token');

  expect(await installApp().readToken()).toBeNull();
  expect(mockKeychain.items.size).toBe(0);
});
