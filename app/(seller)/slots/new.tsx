import { SlotEditor } from '@/components/slots/SlotEditor';

export default function NewSlotScreen() {
  return <SlotEditor />;
}
