import { useLocalSearchParams } from 'expo-router';

import { SlotDetail } from '@/components/slots/SlotDetail';
import { SlotUnavailable } from '@/components/slots/SlotUnavailable';
import { usePickUp } from '@/hooks/slots/usePickUp';

export default function SlotScreen() {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  const lookup = usePickUp(id);

  return lookup.state === 'found' ? (
    <SlotDetail key={id} pickUp={lookup.record} firstView={view} />
  ) : (
    <SlotUnavailable lookup={lookup} />
  );
}
