import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, children, style }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** Puts a divider between each two rows. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card that holds only rows, such as `DetailRow` or `MenuRow`. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rowCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  rowCard: { paddingVertical: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: COLORS.border },
});
