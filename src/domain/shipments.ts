import { formatCalendarDay } from './calendarDays';
import { joinLabels } from './format';
import type { Shipment, ShipmentLine, Stack } from './records';
import { compareKeys } from './text';

export type StackStatus = 'inStock' | 'shipped';

/** Maps the id of each shipped stack to the shipment that has it. */
export type StackAssignments = ReadonlyMap<string, Shipment>;

/**
 * Ignores deleted shipments. A stack that two offline devices shipped is assigned to the line with
 * the earliest `(addedAt, shipment id)`, so that every device reaches the same result.
 */
export function assignStacksToShipments(shipments: readonly Shipment[]): StackAssignments {
  const assignments = new Map<string, Shipment>();
  const addedAtByStackId = new Map<string, number>();
  const activeShipments = shipments
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => compareKeys(first.id, second.id));
  for (const shipment of activeShipments) {
    for (const { stackId, addedAt } of shipment.lines) {
      if (addedAt < (addedAtByStackId.get(stackId) ?? Infinity)) {
        assignments.set(stackId, shipment);
        addedAtByStackId.set(stackId, addedAt);
      }
    }
  }
  return assignments;
}

export function getStackStatus(stackId: string, assignments: StackAssignments): StackStatus {
  return assignments.has(stackId) ? 'shipped' : 'inStock';
}

/** Returns the shipment that has the stack, unless that is the shipment `shipmentId`. */
export function findOtherShipment(
  stackId: string,
  shipmentId: string | undefined,
  assignments: StackAssignments,
): Shipment | undefined {
  const shipment = assignments.get(stackId);
  return shipment?.id === shipmentId ? undefined : shipment;
}

/** Returns the lines that count in totals: those whose stack no other shipment has. */
export function listCountedLines(
  shipment: Shipment,
  assignments: StackAssignments,
): ShipmentLine[] {
  return shipment.lines.filter(
    ({ stackId }) => findOtherShipment(stackId, shipment.id, assignments) === undefined,
  );
}

/** Returns the lines whose stack another shipment took first. */
export function listConflictingLines(
  shipment: Shipment,
  assignments: StackAssignments,
): ShipmentLine[] {
  return shipment.lines.filter(
    ({ stackId }) => findOtherShipment(stackId, shipment.id, assignments) !== undefined,
  );
}

export function createShipmentLine(stack: Stack, addedAt: number): ShipmentLine {
  return {
    stackId: stack.id,
    addedAt,
    number: stack.number,
    compartmentId: stack.compartmentId,
    productType: stack.productType,
    species: stack.species,
    materialType: stack.materialType,
    qualityClass: stack.qualityClass,
    volumeSter: stack.volumeSter,
    volumeM3: stack.volumeM3,
  };
}

/** Orders shipments by date, then by creation. */
export function compareShipments(first: Shipment, second: Shipment): number {
  return (
    compareKeys(first.date, second.date) ||
    first.createdAt - second.createdAt ||
    compareKeys(first.id, second.id)
  );
}

export function describeShipment(shipment: Shipment): string {
  return joinLabels(shipment.plate, shipment.destination, formatCalendarDay(shipment.date));
}

export function sortNewestFirst<T extends Shipment>(shipments: readonly T[]): T[] {
  return [...shipments].sort((first, second) => compareShipments(second, first));
}
