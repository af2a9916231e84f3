export const DISCLAIMER =
  'Estimate only. R-values and coverage figures are reference defaults. The manufacturer’s chart and your local code take precedence.';
