import { useLocalSearchParams } from 'expo-router';

import { OfferEditorGate } from '@/components/offers/OfferEditorGate';

export default function EditOfferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferEditorGate id={id} />;
}
