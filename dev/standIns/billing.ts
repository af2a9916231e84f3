import { get } from 'idb-keyval';
import { getSwitch, setSwitch } from '../controls/switches';
import { createFakeBilling } from './createFakeBilling';

export const previewBilling = createFakeBilling({
  getState: () => ({
    billing: getSwitch('billing'),
    purchase: getSwitch('purchase'),
    noAds: getSwitch('noAds'),
    pro: getSwitch('pro'),
  }),
  setOwnership: setSwitch,
  async readCachedEntitlement() {
    const text = await get<string>('entitlement');
    return text === undefined ? undefined : JSON.parse(text).data;
  },
});

// A switch changed on the /dev page in another tab reaches the app as a transaction update.
addEventListener('storage', previewBilling.emitUpdate);
