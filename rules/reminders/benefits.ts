import DIRECTORY from '@/constants/plan-directory.json';
import { survivalBenefits } from '../policies/plan-directory';

/** Every plan that pays a survival benefit, once for each anniversary that pays one. */
export const benefitYears = () =>
  Object.keys(DIRECTORY)
    .map(Number)
    .flatMap((planNo) => survivalBenefits(planNo).map(({ year }) => ({ planNo, year })));
