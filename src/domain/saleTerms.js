export const hasAdjustment = quote =>
  Boolean(quote.adjustmentPct ?? quote.adjustmentCents);

export const removeAdjustment = quote => ({
  ...quote,
  adjustmentCents: 0,
  adjustmentPct: null,
  adjustmentNote: '',
});

export const hasDeposit = quote =>
  Boolean(quote.depositPct ?? quote.depositCents);

export const removeDeposit = quote => ({
  ...quote,
  depositCents: null,
  depositPct: null,
});

export const canExemptFromTax = quote =>
  !quote.taxExempt && quote.taxRatePct > 0;
