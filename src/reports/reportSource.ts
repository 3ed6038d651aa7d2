import type { CompartmentIndex } from '@/domain/compartments';
import type { Shipment, Stack } from '@/domain/records';
import type { StackAssignments } from '@/domain/shipments';

/** The device's records that a report is made from. The lists hold no deleted records. */
export interface ReportSource {
  teamName: string;
  stacks: readonly Stack[];
  shipments: readonly Shipment[];
  assignments: StackAssignments;
  compartments: CompartmentIndex;
  getMemberName(userId: string): string;
}
