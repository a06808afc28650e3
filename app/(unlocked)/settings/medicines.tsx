import { MedicineList } from '@/components/medicines/MedicineList';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';

export default function MedicinesRoute() {
  return (
    <StackScreen header={<StackHeader title="Medicines" />}>
      <MedicineList />
    </StackScreen>
  );
}
