import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CLASS_STEPS_CM, type ClassStepCm } from '@/domain/tally/diameterClasses';

const OPTIONS = CLASS_STEPS_CM.map((value) => ({ value, label: `${value} cm` }));

interface ClassStepFieldProps {
  value: ClassStepCm;
  onChange: (classStepCm: ClassStepCm) => void;
}

export function ClassStepField(props: ClassStepFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">Diameter class step</AppText>
      <SegmentedControl {...props} options={OPTIONS} />
      <AppText variant="secondary">The step is fixed once a tree is counted.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
