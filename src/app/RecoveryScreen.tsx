import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { BottomBar, Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getErrorMessage } from '@/domain/errors';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader overline="Sterwood" title="Something went wrong" />
      <ScrollBody>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Your records are safe"
          message="Everything you saved is still on this phone. If trying again does not help, check that the phone has free space."
        />
        <Card title="Details">
          <AppText variant="secondary" selectable>
            {getErrorMessage(error)}
          </AppText>
        </Card>
      </ScrollBody>
      <BottomBar>
        <Button label="Try again" onPress={onRetry} />
      </BottomBar>
    </Screen>
  );
}
