import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Card } from './Card';
import { Divider } from './Divider';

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
