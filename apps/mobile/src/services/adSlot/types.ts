import type { ComponentType } from 'react';

export interface BannerAdProps {
  onOpenPaywall: () => void;
}

export interface InterstitialAdProps extends BannerAdProps {
  onClose: () => void;
}

/** Draws ads. The app decides when each one is mounted. */
export interface AdSlot {
  Banner: ComponentType<BannerAdProps>;
  /** Fills the screen, and must offer a control that calls `onClose`. */
  Interstitial: ComponentType<InterstitialAdProps>;
}
