export const DISCLAIMER = 'Trends only. Not causation, not medical advice.';
