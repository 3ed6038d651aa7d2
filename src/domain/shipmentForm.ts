import { array, object, string } from 'yup';

import type { CalendarDay } from './calendarDays';
import { createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';
import type { Shipment, ShipmentLine, Stack } from './records';
import { createShipmentLine, sortNewestFirst } from './shipments';
import { listDistinctValues, normalizeText } from './text';

const MAX_SUGGESTION_COUNT = 6;

export const STACK_LIMIT_MESSAGE = `A shipment holds up to ${LIMITS.maxStacksPerShipment} stacks.`;

export interface ShipmentFormValues {
  date: CalendarDay;
  plate: string;
  destination: string;
  stackIds: string[];
}

export const SHIPMENT_FORM_SCHEMA = object({
  plate: createTextSchema(LIMITS.maxCodeLength).required('Enter the plate'),
  destination: createTextSchema(LIMITS.maxNameLength).required('Enter the destination'),
  stackIds: array(string()).max(LIMITS.maxStacksPerShipment, STACK_LIMIT_MESSAGE),
});

export function getShipmentFormValues(shipment: Shipment): ShipmentFormValues {
  const { date, plate, destination, lines } = shipment;
  return { date, plate, destination, stackIds: lines.map(({ stackId }) => stackId) };
}

/**
 * Returns a line for each of `stackIds`. A saved line is kept as it is, whatever happened to its
 * stack since. Any other stack is copied at `now`, unless it has been deleted.
 */
export function resolveShipmentLines(
  stackIds: readonly string[],
  savedLines: readonly ShipmentLine[],
  getStack: (stackId: string) => Stack | undefined,
  now: number,
): ShipmentLine[] {
  const savedLinesByStackId = new Map(savedLines.map((line) => [line.stackId, line]));
  return stackIds.flatMap((stackId) => {
    const savedLine = savedLinesByStackId.get(stackId);
    if (savedLine) return [savedLine];
    const stack = getStack(stackId);
    return stack && !stack.deleted ? [createShipmentLine(stack, now)] : [];
  });
}

/** Returns `lines` with `stack` in them once. Throws a message for the user if they are full. */
export function addShipmentLine(lines: ShipmentLine[], stack: Stack, now: number): ShipmentLine[] {
  if (lines.some(({ stackId }) => stackId === stack.id)) return lines;
  if (lines.length >= LIMITS.maxStacksPerShipment) throw new Error(STACK_LIMIT_MESSAGE);
  return [...lines, createShipmentLine(stack, now)];
}

/** Returns the distinct values of `field`, from the latest shipment to the earliest. */
export function listRecentValues(
  shipments: readonly Shipment[],
  field: 'plate' | 'destination',
): string[] {
  return listDistinctValues(sortNewestFirst(shipments).map((shipment) => shipment[field]));
}

/** Returns the first few `values` that complete `text`. */
export function listSuggestions(values: readonly string[], text: string): string[] {
  const key = normalizeText(text);
  return values
    .filter((value) => value !== text.trim() && normalizeText(value).includes(key))
    .slice(0, MAX_SUGGESTION_COUNT);
}
