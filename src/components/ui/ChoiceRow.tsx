import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { Row } from './Row';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
}

/** One of several choices. Its `Group` takes the role `radiogroup` and a label. */
export function ChoiceRow({ selected, ...rest }: ChoiceRowProps) {
  const tick = selected ? <Icon icon={Check} tone="brand" /> : null;
  return <Row role="radio" aria-checked={selected} right={tick} {...rest} />;
}
