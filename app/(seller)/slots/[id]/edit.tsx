import { useLocalSearchParams } from 'expo-router';

import { SlotEditor } from '@/components/slots/SlotEditor';
import { SlotUnavailable } from '@/components/slots/SlotUnavailable';
import { usePickUp } from '@/hooks/slots/usePickUp';

export default function EditSlotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = usePickUp(id);

  return lookup.state === 'found' ? (
    <SlotEditor key={id} pickUp={lookup.record} />
  ) : (
    <SlotUnavailable lookup={lookup} />
  );
}
