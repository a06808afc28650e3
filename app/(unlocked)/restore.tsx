import { ImportFlow } from '@/components/transfer/ImportFlow';

export default function RestoreRoute() {
  return <ImportFlow />;
}
