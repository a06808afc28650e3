import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Card } from './Card';

export function Divider() {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

interface ListCardProps {
  label?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A card of rows with a divider between adjacent children. */
export function ListCard({ label, action, children }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card
      label={label}
      action={action}
      style={[styles.card, label === undefined && styles.unlabelledCard]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.lg, paddingBottom: 0 },
  unlabelledCard: { paddingTop: 0 },
});
