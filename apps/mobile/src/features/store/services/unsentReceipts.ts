import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Receipt } from "@step-league/core";

// Paid for, but not yet confirmed by the server. They outlast a restart and a sign-out.

const prefixFor = (accountId: string): string => `unsent-receipt ${accountId} `;

async function keysOf(accountId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixFor(accountId)));
}

export const unsentReceipts = {
  add: (accountId: string, receipt: Receipt): Promise<void> =>
    AsyncStorage.setItem(prefixFor(accountId) + receipt.transactionId, JSON.stringify(receipt)),

  remove: (accountId: string, receipt: Receipt): Promise<void> =>
    AsyncStorage.removeItem(prefixFor(accountId) + receipt.transactionId),

  async list(accountId: string): Promise<Receipt[]> {
    const stored = await Promise.all((await keysOf(accountId)).map((key) => AsyncStorage.getItem(key)));
    return stored.flatMap((json) => (json ? [JSON.parse(json) as Receipt] : []));
  },

  async clear(accountId: string): Promise<void> {
    await Promise.all((await keysOf(accountId)).map((key) => AsyncStorage.removeItem(key)));
  },
};
