import { PREMIUM_PRODUCT } from '@unocho/core/premium';

/** Has the stand-in store report Premium as bought. Call before `openApp`. */
export const ownPremium = (page) =>
  page.addInitScript(
    (product) => localStorage.setItem('unocho-stand-in-purchase', product),
    PREMIUM_PRODUCT,
  );
