import { object, string } from 'yup';

import { parseDecimal } from '../decimal';
import { getDecimalError } from '../fieldSchemas';
import { formatNumber } from '../format';
import { LIMITS } from '../limits';
import type { TallyRow } from '../records';

export type RowValues = Pick<TallyRow, 'count' | 'heightM'>;

interface RowForm {
  count: string;
  heightM: string;
}

export const ROW_FORM_SCHEMA = object({
  count: string()
    .trim()
    .required('Required')
    .matches(/^\d+$/, { message: 'Enter a whole number, 0 or more', excludeEmptyString: true })
    .test(
      'max',
      `At most ${formatNumber(LIMITS.maxTreesPerRow)}`,
      (text) => !(Number(text) > LIMITS.maxTreesPerRow),
    ),
  heightM: string().test((text = '', context) => {
    if (text.trim() === '') return true;
    const message = getDecimalError(text, { max: LIMITS.maxTreeHeightM, unit: 'm' });
    return message === undefined || context.createError({ message });
  }),
});

export function createRowForm({ count, heightM }: RowValues): RowForm {
  return { count: String(count), heightM: heightM?.toString() ?? '' };
}

/** Requires a `form` that is valid under `ROW_FORM_SCHEMA`. */
export function parseRowForm(form: RowForm): RowValues {
  return { count: Number(form.count), heightM: parseDecimal(form.heightM) };
}
