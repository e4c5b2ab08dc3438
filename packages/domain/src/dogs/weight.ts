import { limits } from '../common/limits.ts';
import { measureSchema, spelledAs } from '../common/measure.ts';

const POUNDS_PER_KILO = 2.20462;
const OUNCES_PER_POUND = 16;
const toTenths = (pounds: number) => Math.round(pounds * 10) / 10;

const units = new Map([
  ...spelledAs(['', '#', 'lb', 'lbs', 'pound', 'pounds'], (pounds) => pounds),
  ...spelledAs(['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'], (kilos) =>
    toTenths(kilos * POUNDS_PER_KILO),
  ),
  ...spelledAs(['oz', 'ounce', 'ounces'], (ounces) => toTenths(ounces / OUNCES_PER_POUND)),
]);

/** Puppies are weighed as `3 lb 4 oz`. */
const joinOunces = (typed: string) =>
  typed.replace(
    /^\s*(\d+) ?(?:lbs?|pounds?|#)[ .,]*(\d+(?:\.\d+)?) ?(?:oz|ounces?)\b/i,
    (_, pounds, ounces) => (Number(pounds) + Number(ounces) / OUNCES_PER_POUND).toFixed(2),
  );

/** Pounds, from a number or from a weight as people type it. */
export const weightSchema = measureSchema(
  units,
  'Write the weight as a number, such as 42, 42.5 lb or 19 kg.',
  joinOunces,
).refine(
  (pounds) => pounds === null || (pounds >= 0 && pounds <= limits.maxWeightLb),
  `Weight must be between 0 and ${limits.maxWeightLb} lb.`,
);
