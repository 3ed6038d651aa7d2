import type { ConversionFactors } from '@/domain/records';

import { useRecord } from './useRecords';
import { useTeam } from './useTeam';

export function useConversionFactors(): ConversionFactors {
  const { team, conversionFactors } = useTeam();
  return useRecord('conversionFactors', team.id) ?? conversionFactors;
}
