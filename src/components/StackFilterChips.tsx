import type { ReactElement } from 'react';

import { PRODUCT_LABELS } from '@/constants/products';
import { PRODUCT_TYPES, type ProductType } from '@/domain/records';
import { useCompartments } from '@/hooks/useCompartments';

import { FilterChip } from './FilterChip';

const PRODUCT_OPTIONS = PRODUCT_TYPES.map((value) => ({ value, label: PRODUCT_LABELS[value] }));

interface FilterProps<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Its value is a compartment id. */
export function CompartmentFilterChip(props: FilterProps<string>): ReactElement {
  const options = useCompartments().active.map(({ id, code, name }) => ({
    value: id,
    label: code,
    description: name,
  }));
  return (
    <FilterChip {...props} label="Compartment" clearLabel="All compartments" options={options} />
  );
}

export function ProductFilterChip(props: FilterProps<ProductType>): ReactElement {
  return (
    <FilterChip {...props} label="Product" clearLabel="All products" options={PRODUCT_OPTIONS} />
  );
}
