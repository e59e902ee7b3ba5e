import { useLocalSearchParams } from 'expo-router';

import { OfferEditorGate } from '@/components/offers/OfferEditorGate';

export default function NewOfferScreen() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  return <OfferEditorGate copyOf={copyOf} />;
}
