import { HouseBanner, HouseInterstitial } from './HouseAds';
import type { AdSlot } from './types';

/** Advertises Tutti Premium. It contacts no ad network. */
export const deviceAdSlot: AdSlot = { Banner: HouseBanner, Interstitial: HouseInterstitial };
