import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { RowCard } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { OwnerOnlyNotice } from '@/components/OwnerOnlyNotice';
import { PRODUCT_ICONS } from '@/components/productIcons';
import { Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PRODUCT_LABELS, PRODUCT_TONES } from '@/constants/products';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useTeam } from '@/hooks/useTeam';

import { ConversionFactorsForm } from './ConversionFactorsForm';
import { formatFactor, STACKED_PRODUCT_TYPES } from './stackedProducts';

function FactorExplanation(): ReactElement {
  return (
    <Notice
      tone="blue"
      title="10 ster × 0.65 = 6.500 m³"
      message="A factor is the solid wood in one ster. A change applies to new stacks; saved stacks keep their factor."
    />
  );
}

function ReadOnlyFactors(): ReactElement {
  const { m3PerSter } = useConversionFactors();
  return (
    <ScrollBody>
      <OwnerOnlyNotice action="change the factors" />
      <RowCard>
        {STACKED_PRODUCT_TYPES.map((productType) => (
          <MenuRow
            key={productType}
            title={PRODUCT_LABELS[productType]}
            icon={PRODUCT_ICONS[productType]}
            tone={PRODUCT_TONES[productType]}
            accessory={<Figure value={formatFactor(m3PerSter[productType])} unit="m³ per ster" />}
          />
        ))}
      </RowCard>
      <FactorExplanation />
    </ScrollBody>
  );
}

export function ConversionFactorsScreen({
  navigation,
}: TeamScreenProps<'ConversionFactors'>): ReactElement {
  const { team, isOwner } = useTeam();
  return (
    <Screen>
      <ScreenHeader title="Conversion factors" overline={team.name} onBack={navigation.goBack} />
      {isOwner ? (
        <ConversionFactorsForm onSaved={navigation.goBack}>
          <FactorExplanation />
        </ConversionFactorsForm>
      ) : (
        <ReadOnlyFactors />
      )}
    </Screen>
  );
}
