import { BILLING_SWITCHES } from '../standIns/createFakeBilling';

/** The developer switches. The first option of each is its default. */
export const SWITCHES = {
  storage: { label: 'Storage', options: ['working', 'slow', 'list fails', 'read fails', 'disk full'] },
  pdf: { label: 'PDF', options: ['working', 'slow', 'fails'] },
  share: { label: 'Share sheet', options: ['working', 'cancelled', 'fails'] },
  ad: { label: 'Ad banner', options: ['bundled promotions', 'loads', 'slow', 'fails'] },
  fontScale: { label: 'Text size (after a reload)', options: ['1', '1.3', '2'] },
  ...BILLING_SWITCHES,
} as const;

export type SwitchName = keyof typeof SWITCHES;

/** Switches live in localStorage, so a change on the /dev page takes effect at once in every tab. */
export function getSwitch<Name extends SwitchName>(name: Name): (typeof SWITCHES)[Name]['options'][number] {
  return (localStorage.getItem(`switch/${name}`) ??
    SWITCHES[name].options[0]) as (typeof SWITCHES)[Name]['options'][number];
}

export function setSwitch(name: SwitchName, option: string): void {
  localStorage.setItem(`switch/${name}`, option);
}

export function waitForSlowMode(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 6000));
}
