import { createCompartmentIndex } from '@/domain/compartments';
import type { Compartment, Shipment, Stack } from '@/domain/records';
import { assignStacksToShipments } from '@/domain/shipments';
import type { ReportSource } from '@/reports/reportSource';

export function createReportSource(records: {
  stacks?: Stack[];
  shipments?: Shipment[];
  compartments?: Compartment[];
  teamName?: string;
}): ReportSource {
  const { stacks = [], shipments = [], compartments = [], teamName = 'North District' } = records;
  return {
    teamName,
    stacks,
    shipments,
    assignments: assignStacksToShipments(shipments),
    compartments: createCompartmentIndex(compartments),
    getMemberName: () => 'Demo Owner',
  };
}
